import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useRegenerateDocument } from '../hooks/useRegenerateDocument';
import { selectDocumentChanges } from '../redux/documentSelectors';
import { Notice } from './ui';

/**
 * Says what changed since document `type` was generated, as a button that regenerates it. Renders
 * nothing unless the document is outdated. `hasDocumentName` names the document in the title.
 */
export function OutdatedNotice({ type, hasDocumentName }) {
  const { t } = useTranslation('documents');
  const changes = useSelector((state) => selectDocumentChanges(state, type));
  const [regenerateDocument, isRegenerating] = useRegenerateDocument();
  if (changes.length === 0) return null;

  const sentences = [t(changes[0].textKey, changes[0].params)];
  const hiddenCount = changes.length - 1;
  if (hiddenCount > 0) sentences.push(t('outdated.moreChanges', { count: hiddenCount }));

  return (
    <Notice
      icon="swap-horizontal"
      title={
        hasDocumentName
          ? t(`outdated.title.${type}`)
          : t('outdated.changeCount', { count: changes.length })
      }
      message={sentences.join(' ')}
      actionLabel={isRegenerating ? t('outdated.regenerating') : t('outdated.regenerate')}
      aria-busy={isRegenerating}
      onPress={() => regenerateDocument(type)}
    />
  );
}
