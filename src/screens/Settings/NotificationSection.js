import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard, showToast, SwitchRow } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectNotificationPreferences } from '../../redux/recordSelectors';
import { updateProfile } from '../../redux/recordThunks';
import { Section } from './Section';

const CHANNEL_ICONS = { push: 'notifications', email: 'mail' };

export function NotificationSection() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const preferences = useSelector(selectNotificationPreferences);

  const [savePreferences] = useAsyncAction(async (notificationPreferences) => {
    if (notificationPreferences.push || notificationPreferences.email) {
      await dispatch(updateProfile({ notificationPreferences }));
    } else {
      showToast(t('notifications.channelRequired'), 'error');
    }
  });

  return (
    <Section title={t('notifications.title')} note={t('notifications.note')}>
      <ListCard>
        {Object.entries(CHANNEL_ICONS).map(([channel, icon]) => (
          <SwitchRow
            key={channel}
            icon={icon}
            label={t(`notifications.${channel}`)}
            value={preferences[channel]}
            onChange={(isOn) => savePreferences({ ...preferences, [channel]: isOn })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
