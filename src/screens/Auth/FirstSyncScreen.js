import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { CenteredScreen } from '../../components/CenteredScreen';
import { Button, IconTile, Spinner, StateCard } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSignOut } from '../../hooks/useSignOut';
import { requestSync } from '../../redux/sessionThunks';
import { selectSyncFailure } from '../../redux/syncSlice';

function FailureCard({ failure }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const [retrySync, isRetrying] = useAsyncAction(() => dispatch(requestSync()));
  const [requestSignOut, isSigningOut] = useSignOut();
  useAnnouncement(t('firstSync.failedTitle'));

  return (
    <StateCard
      illustration={<IconTile icon="cloud-offline" tone="warning" isLarge />}
      title={t('firstSync.failedTitle')}
      message={t(`firstSync.failure.${failure}`)}
    >
      <Button label={t('common:retry')} isLoading={isRetrying} onPress={retrySync} />
      <Button
        variant="link"
        label={t('signOut.action')}
        isLoading={isSigningOut}
        onPress={requestSignOut}
      />
    </StateCard>
  );
}

/** Shown after sign-in until the first pull tells whether the account has a profile. */
export function FirstSyncScreen() {
  const { t } = useTranslation('auth');
  const failure = useSelector(selectSyncFailure);

  return (
    <CenteredScreen>
      {failure ? (
        <FailureCard failure={failure} />
      ) : (
        <StateCard
          illustration={<Spinner size="large" />}
          title={t('firstSync.title')}
          message={t('firstSync.message')}
        />
      )}
    </CenteredScreen>
  );
}
