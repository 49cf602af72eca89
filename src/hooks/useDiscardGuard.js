import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../components/ui';

/** Asks before the back button, Android back or the iOS swipe discards unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const shouldDiscard = await showDialog({
      icon: 'create',
      tone: 'warning',
      title: t('discard.title'),
      message: t('discard.message'),
      cancelLabel: t('discard.cancel'),
      actions: [{ label: t('discard.confirm'), variant: 'danger' }],
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
