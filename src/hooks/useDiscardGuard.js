import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../components/ui';

/** Returns `confirmDiscard()`, which resolves to true if the user discards the unsaved edits. */
export function useDiscardDialog() {
  const { t } = useTranslation();
  const showDialog = useDialog();

  return () =>
    showDialog({
      icon: 'create',
      tone: 'warning',
      title: t('discard.title'),
      message: t('discard.message'),
      cancelLabel: t('discard.cancel'),
      actions: [{ label: t('discard.confirm'), variant: 'danger' }],
    });
}

/** Asks before the back button, Android back or the iOS swipe discards unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardDialog();

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
