import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { indexDistinctNames } from '../lib/names';
import { layout } from '../styles/layout';
import { StackedBar, Text, usePersonFill } from './ui';

function LegendItem({ recipient: { kind, colorIndex }, personName, percent }) {
  const { t } = useTranslation('distribution');
  const fillStyle = usePersonFill(colorIndex);
  const name = t(`recipient.${kind}`, { name: personName });

  return (
    <View style={styles.legendItem}>
      <View style={[styles.dot, fillStyle]} />
      <Text variant="secondary" style={layout.shrink}>
        {t('legend', { name, count: Math.round(percent) })}
      </Text>
    </View>
  );
}

/** One currency's `segments` as a bar, with a legend of the first `maxLegendCount`. */
export function DistributionChart({ segments, maxLegendCount }) {
  const { t } = useTranslation('distribution');
  const hiddenCount = segments.length - maxLegendCount;
  // A person and their descendants are separate recipients.
  const people = new Set(segments.flatMap(({ recipient }) => recipient.person ?? []));
  const namesById = indexDistinctNames([...people]);
  const barSegments = segments.map(({ recipient: { key, colorIndex }, percent }) => ({
    key,
    colorIndex,
    percent,
  }));

  return (
    <View style={styles.chart}>
      <StackedBar segments={barSegments} />
      <View style={styles.legend}>
        {segments.slice(0, maxLegendCount).map((segment) => (
          <LegendItem
            key={segment.recipient.key}
            {...segment}
            personName={namesById.get(segment.recipient.personId)}
          />
        ))}
        {hiddenCount > 0 && <Text variant="secondary">{t('moreRecipients', { hiddenCount })}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  legendItem: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
