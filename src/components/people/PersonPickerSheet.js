import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { MAX_RECORD_COUNTS } from '../../constants/limits';
import { filterByQuery } from '../../lib/search';
import { selectBeneficiaries } from '../../redux/recordSelectors';
import { layout } from '../../styles/layout';
import { PersonAvatar } from '../PersonAvatar';
import { SheetFormFooter } from '../SheetFormFooter';
import { Button, Icon, ListItem, Notice, SearchField, Sheet, Text } from '../ui';
import { PersonForm } from './PersonForm';
import { usePersonForm } from './usePersonForm';

/**
 * Picks a living beneficiary who is not in `excludedIds`, or creates one. The caller unmounts it
 * in `onSelect(id)` and in `onClose`.
 */
export function PersonPickerSheet({ title, excludedIds = [], onSelect, onClose }) {
  const { t } = useTranslation('people');
  const beneficiaries = useSelector(selectBeneficiaries);
  const excludedIdSet = new Set(excludedIds);
  const candidates = beneficiaries.filter(
    (person) => !person.isDeceased && !excludedIdSet.has(person.id),
  );
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(candidates.length === 0);
  const form = usePersonForm({ person: {}, onSaved: onSelect, onClose });
  const matches = filterByQuery(candidates, query, (person) => person.fullName);

  function openPersonForm() {
    form.setValue('fullName', query.trim());
    setIsCreating(true);
  }

  // Both branches return a Sheet, so React keeps one modal open and replaces its content.
  if (isCreating) {
    return (
      <Sheet
        title={t('addPerson')}
        onClose={form.requestClose}
        footer={<SheetFormFooter form={form} />}
      >
        <PersonForm form={form} />
      </Sheet>
    );
  }

  const footer =
    beneficiaries.length < MAX_RECORD_COUNTS.beneficiary ? (
      <Button variant="tinted" icon="person-add" label={t('addPerson')} onPress={openPersonForm} />
    ) : (
      <Notice message={t('errors:beneficiary_limit_reached')} />
    );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isTall
      header={<SearchField value={query} onChange={setQuery} autoCapitalize="words" />}
      footer={footer}
    >
      <View>
        {matches.map((person) => (
          <ListItem
            key={person.id}
            leading={<PersonAvatar beneficiary={person} />}
            title={person.fullName}
            subtitle={t(`common:relationship.${person.relationship}`)}
            trailing={<Icon name="add-circle-outline" size={26} color="accent" />}
            onPress={() => onSelect(person.id)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="secondaryText" style={layout.centerText}>
          {t('common:noMatch', { query })}
        </Text>
      )}
    </Sheet>
  );
}
