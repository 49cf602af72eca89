import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useDialog } from '../components/ui';
import { checkEntitlementExpiry } from '../redux/billingThunks';
import { selectIsDocumentAvailable, selectIsDocumentLocked } from '../redux/documentSelectors';

/**
 * Returns `openWizard(type, stepId?)`. A locked type opens the Paywall instead, and a type that
 * the planner's region lacks opens a dialog that says why.
 */
export function useOpenWizard() {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const store = useStore();
  const showDialog = useDialog();

  async function showUnavailableDialog() {
    const shouldEditProfile = await showDialog({
      icon: 'earth',
      tone: 'accent',
      title: t('findings:region_unsupported.title'),
      message: t('findings:region_unsupported.message'),
      cancelLabel: t('common:close'),
      actions: [{ label: t('changeState') }],
    });
    if (shouldEditProfile) navigation.navigate('ProfileEdit');
  }

  return function openWizard(type, stepId) {
    store.dispatch(checkEntitlementExpiry());
    const state = store.getState();
    if (!selectIsDocumentAvailable(state, type)) showUnavailableDialog();
    else if (selectIsDocumentLocked(state, type)) navigation.navigate('Paywall', { type, stepId });
    else navigation.navigate('Wizard', { type, stepId });
  };
}
