import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { showToast, SwitchRow } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsLockEnabled } from '../../redux/lockSlice';
import { enableLock } from '../../redux/lockThunks';
import { updateProfile } from '../../redux/recordThunks';

export function LockSwitch() {
  const { t } = useTranslation('lock');
  const dispatch = useDispatch();
  const isLockEnabled = useSelector(selectIsLockEnabled);

  const [setLockEnabled] = useAsyncAction(async (shouldEnable) => {
    if (!shouldEnable) {
      await dispatch(updateProfile({ biometricLock: false }));
      return;
    }
    const result = await dispatch(enableLock(t('enablePrompt')));
    if (result === 'noPasscode') showToast(t('noPasscode'), 'error');
    if (result === 'failed') showToast(t('failed'), 'error');
  });

  return (
    <SwitchRow
      icon="finger-print"
      label={t('setting.label')}
      hint={t('setting.hint')}
      value={isLockEnabled}
      onChange={setLockEnabled}
    />
  );
}
