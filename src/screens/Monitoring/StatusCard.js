import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckInButton } from '../../components/monitoring/CheckInButton';
import { HeroCard, ProgressRing, Text, useIsTextLarge } from '../../components/ui';
import { formatMonthDay } from '../../lib/dates';
import { countDaysUntilDue, formatVerifierNames, getDisplayState } from '../../lib/monitor';
import { layout } from '../../styles/layout';
import { StateBadge, StateSummary } from './StateSummary';

function NextCheckIn({ monitor, currentDate }) {
  const { t } = useTranslation('monitoring');
  const isTextLarge = useIsTextLarge();
  const count = countDaysUntilDue(monitor, currentDate);

  return (
    <View style={[layout.wrap, styles.nextCheckIn]}>
      <View style={[layout.formStack, layout.shrink]}>
        <StateBadge state={monitor.state} />
        <View accessible>
          <Text variant="overline" color="onHeroSecondary">
            {t('state.active.label')}
          </Text>
          <Text variant="headline" color="onHero">
            {formatMonthDay(monitor.nextDue)}
          </Text>
        </View>
      </View>
      {!isTextLarge && (
        <ProgressRing
          fraction={Math.min(count / monitor.intervalDays, 1)}
          value={count}
          caption={t('state.active.ringCaption', { count })}
          label={t('state.active.ringLabel', { count })}
        />
      )}
    </View>
  );
}

export function StatusCard({ monitor, currentDate }) {
  const state = getDisplayState(monitor, currentDate);
  const params = {
    names: formatVerifierNames(monitor.verifiers),
    dueDate: formatMonthDay(monitor.nextDue),
    requestDate: formatMonthDay(monitor.timeline.verifiersAskedAt),
  };

  return (
    <HeroCard style={layout.formStack}>
      {state === 'active' ? (
        <NextCheckIn monitor={monitor} currentDate={currentDate} />
      ) : (
        <StateSummary state={state} params={params} />
      )}
      <CheckInButton />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  nextCheckIn: { justifyContent: 'space-between' },
});
