import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, RowContent } from '../../components/ui';
import { formatShortDate } from '../../lib/dates';
import { formatVerifierNames } from '../../lib/monitor';
import { TitledCard } from './TitledCard';

const UPCOMING_PHASES = { reminders: 'upcoming', request: 'upcoming' };
const PHASES_BY_STATE = {
  checkin_due: { reminders: 'current', request: 'upcoming' },
  grace: { reminders: 'current', request: 'upcoming' },
  awaiting_confirmation: { reminders: 'past', request: 'current' },
};
const PHASE_TONES = { upcoming: 'neutral', current: 'warning', past: 'neutral' };

function TimelineCard({ monitor: { state, timeline, verifiers } }) {
  const { t } = useTranslation('monitoring');
  const { reminders, request } = PHASES_BY_STATE[state] ?? UPCOMING_PHASES;
  const params = { names: formatVerifierNames(verifiers), count: verifiers.length };

  return (
    <TitledCard title={t('timeline.title')} message={state === 'off' && t('timeline.projection')}>
      <RowContent
        icon="notifications"
        tone={PHASE_TONES[reminders]}
        title={t('timeline.reminders.title', { date: formatShortDate(timeline.remindersStartAt) })}
        subtitle={t(`timeline.reminders.${reminders}`)}
      />
      <RowContent
        icon="help-buoy"
        tone={PHASE_TONES[request]}
        title={formatShortDate(timeline.verifiersAskedAt)}
        subtitle={t(`timeline.request.${request}`, params)}
      />
      <RowContent
        icon="mail"
        tone="neutral"
        title={t('timeline.notices.title', params)}
        subtitle={t('timeline.notices.message')}
      />
    </TitledCard>
  );
}

/** What monitoring does after a missed check-in. */
export function OutcomeCards({ monitor }) {
  const { t } = useTranslation('monitoring');
  const navigation = useNavigation();
  const openPreviews = () => navigation.navigate('NoticePreviews');

  return (
    <>
      <TimelineCard monitor={monitor} />
      <ListCard>
        <ListItem
          icon="eye"
          title={t('previews.link')}
          subtitle={t('previews.linkDetail')}
          onPress={openPreviews}
        />
      </ListCard>
    </>
  );
}
