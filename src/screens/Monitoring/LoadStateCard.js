import { useTranslation } from 'react-i18next';

import { Button, IconTile, Spinner, StateCard } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../locales/i18n';

/** The placeholder for server data that is loading, or that failed to load with `error`. */
export function LoadStateCard({ error, onRetry }) {
  const { t } = useTranslation('monitoring');
  const [retryLoad, isRetrying] = useAsyncAction(onRetry);
  if (!error) return <StateCard illustration={<Spinner size="large" />} title={t('loading')} />;

  return (
    <StateCard
      illustration={<IconTile icon="cloud-offline" tone="warning" isLarge />}
      title={t('loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common:retry')} isLoading={isRetrying} onPress={retryLoad} />
    </StateCard>
  );
}
