import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenWizard } from '../hooks/useOpenWizard';
import { Notice } from './ui';

/**
 * A plan check's `finding` for document `type`, as a button to its fix. A fix in a wizard step
 * goes to `onFixStep(stepId)` when given, and opens the wizard otherwise.
 */
export function FindingNotice({ finding, type, onFixStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWizard = useOpenWizard();
  const { textKey, params, isBlocking, fix } = finding;

  function openFix() {
    const { profile, assetId, beneficiaryId, signedCopyId, documentType, stepId } = fix;
    if (profile) navigation.navigate('ProfileEdit');
    else if (assetId) navigation.navigate('AssetEdit', { assetId });
    else if (beneficiaryId) navigation.navigate('BeneficiaryEdit', { beneficiaryId });
    else if (signedCopyId)
      navigation.navigate('SignedCopyEdit', { type: documentType, signedCopyId });
    else if (onFixStep) onFixStep(stepId);
    else openWizard(type, stepId);
  }

  return (
    <Notice
      tone={isBlocking ? 'danger' : 'warning'}
      icon={isBlocking ? 'close-circle' : 'alert-circle'}
      title={t(`${textKey}.title`, params)}
      message={t(`${textKey}.message`, params)}
      actionLabel={t('fix')}
      onPress={openFix}
    />
  );
}
