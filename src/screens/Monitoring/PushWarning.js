import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectUser } from '../../redux/accountSlice';
import { selectPushPermission } from '../../redux/deviceSlice';
import { openPushSettings, requestPushPermission } from '../../redux/pushThunks';
import { selectNotificationPreferences } from '../../redux/recordSelectors';

// After a denial the system shows no prompt, and only its settings can grant the permission.
const FIXES_BY_PERMISSION = { undetermined: requestPushPermission, denied: openPushSettings };

/** Warns a planner who expects push reminders that this phone does not permit them. */
export function PushWarning() {
  const { t } = useTranslation('monitoring');
  const dispatch = useDispatch();
  const { email } = useSelector(selectUser);
  const preferences = useSelector(selectNotificationPreferences);
  const permission = useSelector(selectPushPermission);
  const createFix = FIXES_BY_PERMISSION[permission];
  const [fixPermission] = useAsyncAction(() => dispatch(createFix()));
  if (!preferences.push || !createFix) return null;

  return (
    <Notice
      icon="notifications-off"
      title={t('warnings.push.title')}
      message={t('warnings.push.message', { email })}
      actionLabel={t('warnings.push.action')}
      onPress={fixPermission}
    />
  );
}
