import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOpenWizard } from '../hooks/useOpenWizard';
import { selectRecord } from '../redux/recordSelectors';
import { PersonSheet } from './people';
import { Button, Notice } from './ui';

/**
 * A plan check's `finding` for document `type`, as a button to its fix. A fix in a wizard step
 * goes to `onFixStep(stepId)` when given, and opens the wizard otherwise.
 */
export function FindingNotice({ finding, type, onFixStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWizard = useOpenWizard();
  const { textKey, params, isBlocking, fix } = finding;
  const person = useSelector((state) => selectRecord(state, 'beneficiary', fix.beneficiaryId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function openPersonEditor() {
    closeSheet();
    navigation.navigate('BeneficiaryEdit', { beneficiaryId: person.id });
  }

  function openFix() {
    const { profile, assetId, signedCopyId, documentType, stepId } = fix;
    if (profile) navigation.navigate('ProfileEdit');
    else if (assetId) navigation.navigate('AssetEdit', { assetId });
    else if (person?.formComplete) openPersonEditor();
    // The editor cannot save a person without contact details, such as a young child.
    else if (person) setIsSheetOpen(true);
    else if (signedCopyId)
      navigation.navigate('SignedCopyEdit', { type: documentType, signedCopyId });
    else if (onFixStep) onFixStep(stepId);
    else openWizard(type, stepId);
  }

  return (
    <>
      <Notice
        tone={isBlocking ? 'danger' : 'warning'}
        icon={isBlocking ? 'close-circle' : 'alert-circle'}
        title={t(`${textKey}.title`, params)}
        message={t(`${textKey}.message`, params)}
        actionLabel={t('fix')}
        onPress={openFix}
      />
      {isSheetOpen && person && (
        <PersonSheet
          key={person.id}
          person={person}
          relationship={person.relationship}
          onSaved={closeSheet}
          onClose={closeSheet}
        >
          <Button
            variant="link"
            isCompact
            label={t('people:openEditor')}
            onPress={openPersonEditor}
          />
        </PersonSheet>
      )}
    </>
  );
}
