import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Card,
  IconTile,
  RowContent,
  SelectionMark,
  Text,
  useIsTextLarge,
} from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { layout } from '../../styles/layout';
import { useProgressItems } from './useProgressItems';

// The narrowest window, in points at normal text size, where "Beneficiaries" fits a third.
const THREE_COLUMN_MIN_WIDTH = 385;

function ProgressCard({ name, icon, isDone, isUnavailable, caption, onPress, style }) {
  const { t } = useTranslation('home');
  const isTextLarge = useIsTextLarge();
  const title = t(`progress.${name}.title`);
  const label = isDone
    ? t('progress.done', { title, caption })
    : t('progress.notDone', { title, caption });
  const mark = !isUnavailable && <SelectionMark isSelected={isDone} color="success" />;

  if (isTextLarge) {
    return (
      <Card aria-label={label} onPress={onPress} style={layout.fullRow}>
        <RowContent title={title} subtitle={caption} trailing={mark} />
      </Card>
    );
  }
  return (
    <Card aria-label={label} onPress={onPress} style={[styles.card, style]}>
      <View style={styles.marks}>
        <IconTile icon={icon} tone={isUnavailable ? 'neutral' : 'accent'} />
        {mark}
      </View>
      <Text variant="label">{title}</Text>
      <Text variant="secondary">{caption}</Text>
    </Card>
  );
}

export function ProgressCards() {
  const items = useProgressItems();
  const { width, fontScale } = useWindowDimensions();
  const columnStyle = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? styles.third : styles.half;

  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <ProgressCard key={item.name} {...item} style={columnStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, padding: SPACING.md, paddingRight: SPACING.sm },
  third: { flexBasis: '30%' },
  half: { flexBasis: '45%' },
  marks: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.sm },
});
