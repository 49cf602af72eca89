import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_RECORD_COUNTS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { filterByQuery } from '../../lib/search';
import { TabHeader } from '../Header';
import { Screen } from '../Screen';
import {
  Button,
  IconButton,
  IconTile,
  SearchField,
  showToast,
  StateCard,
  VirtualList,
} from '../ui';

// The scroll waits until the editor has uncovered the list, so that the planner sees it.
const SCREEN_TRANSITION_MS = 350;

const getRecordId = (record) => record.id;

function NoMatchCard({ query, onClear }) {
  const { t } = useTranslation('records');
  useAnnouncement(t('noMatchTitle'));
  return (
    <StateCard
      illustration={<IconTile icon="search" isLarge />}
      title={t('noMatchTitle')}
      message={t('common:noMatch', { query: query.trim() })}
    >
      <Button variant="tinted" label={t('showAll')} onPress={onClear} />
    </StateCard>
  );
}

/**
 * A tab that lists and searches the `records` of `type`. `emptyState` holds StateCard's props and
 * an `actionLabel`. `renderItem` must keep its identity, or every row renders with the list.
 */
export function RecordListScreen({
  type,
  title,
  subtitle,
  listHeader,
  records,
  renderItem,
  getSearchText,
  emptyState,
  addLabel,
  onAdd,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const listRef = useRef(null);
  const idsBeforeAddRef = useRef(null);
  const isFocused = useIsFocused();
  const recordCount = records.length;
  useScrollToTop(listRef);

  // A new record's row can be off screen when its editor closes.
  const scrollToNewRecord = useEffectEvent(() => {
    const index = records.findIndex(({ id }) => !idsBeforeAddRef.current.has(id));
    idsBeforeAddRef.current = null;
    if (index >= 0) listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });
  useEffect(() => {
    if (!isFocused || !idsBeforeAddRef.current) return undefined;
    const timer = setTimeout(() => scrollToNewRecord(), SCREEN_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  function handleAdd() {
    if (recordCount >= MAX_RECORD_COUNTS[type]) {
      showToast(t(`errors:${type}_limit_reached`), 'error');
      return;
    }
    idsBeforeAddRef.current = new Set(records.map(getRecordId));
    setQuery('');
    onAdd();
  }

  const addButton = (
    <IconButton icon="add" variant="primary" label={addLabel} onPress={handleAdd} />
  );
  const header = <TabHeader title={title} subtitle={subtitle} trailing={addButton} />;

  if (recordCount === 0) {
    return (
      <Screen header={header}>
        <StateCard {...emptyState}>
          <Button label={emptyState.actionLabel} onPress={handleAdd} />
        </StateCard>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <SearchField value={query} onChange={setQuery} style={styles.search} />
      <VirtualList
        ref={listRef}
        data={filterByQuery(records, query, getSearchText)}
        renderItem={renderItem}
        keyExtractor={getRecordId}
        ListHeaderComponent={query ? null : listHeader}
        ListEmptyComponent={<NoMatchCard query={query} onClear={() => setQuery('')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
