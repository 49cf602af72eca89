import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../locales/i18n';
import { Notice } from './ui';

/** Shows and announces the message for `error`, if there is one. `onRetry` adds Retry. */
export function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);
  if (!message) return null;
  if (!onRetry) return <Notice role="alert" tone="danger" message={message} />;
  return <Notice tone="danger" message={message} actionLabel={t('retry')} onPress={onRetry} />;
}
