import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, Notice, Sheet, Text } from '../../components/ui';
import { useRegenerateDocument } from '../../hooks/useRegenerateDocument';
import { selectDocumentChanges, selectIsDocumentAvailable } from '../../redux/documentSelectors';
import { ChangeList } from './ChangeList';
import { GoverningCopyNotice } from './GoverningCopyNotice';

/** A one-line notice for an outdated document, which opens a sheet with every change. */
export function ChangesNotice({ type }) {
  const { t } = useTranslation('documents');
  const changes = useSelector((state) => selectDocumentChanges(state, type));
  const isAvailable = useSelector((state) => selectIsDocumentAvailable(state, type));
  const [regenerateDocument, isRegenerating] = useRegenerateDocument();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleRegenerate() {
    setIsSheetOpen(false);
    regenerateDocument(type);
  }

  const footer = isAvailable ? (
    <Button label={t('outdated.regenerate')} icon="refresh" onPress={handleRegenerate} />
  ) : (
    <Notice icon="earth" message={t('findings:region_unsupported.message')} />
  );

  return (
    <>
      <Notice
        icon="swap-horizontal"
        title={t('outdated.changeCount', { count: changes.length })}
        actionLabel={isRegenerating ? t('outdated.regenerating') : t('changes.review')}

        aria-busy={isRegenerating}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('changes.title')} onClose={() => setIsSheetOpen(false)} footer={footer}>
          <Text color="secondaryText">{t('changes.introduction', { count: changes.length })}</Text>
          <ChangeList changes={changes} />
          <GoverningCopyNotice type={type} />
        </Sheet>
      )}
    </>
  );
}
