import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardDialog } from '../../hooks/useDiscardGuard';

// Android's back button dispatches GO_BACK, and the iOS swipe dispatches POP.
const SYSTEM_BACK_TYPES = ['GO_BACK', 'POP'];

const CLOSE_ACTION = { ...CommonActions.goBack(), payload: { closesWizard: true } };

/**
 * Turns the system's back action into `onBack`, if given. Any other exit first calls `saveInput`,
 * if given, and asks when that fails. Returns `closeWizard()`.
 */
export function useWizardExit({ onBack, saveInput }) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardDialog();

  usePreventRemove(Boolean(onBack || saveInput), async ({ data: { action } }) => {
    const isSystemBack = SYSTEM_BACK_TYPES.includes(action.type) && !action.payload?.closesWizard;
    if (isSystemBack && onBack) onBack();
    else if (!saveInput || (await saveInput()) || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  });

  return () => navigation.dispatch(CLOSE_ACTION);
}
