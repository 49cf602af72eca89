import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardDialog } from '../../hooks/useDiscardGuard';

// The payload distinguishes this action from the GO_BACK of Android's back button.
const CLOSE_ACTION = { ...CommonActions.goBack(), payload: { closesWizard: true } };

/**
 * Turns Android's back button into `onBack`, if given. Any other exit first calls `saveInput`, if
 * given, and asks when that fails. Returns `closeWizard()`.
 */
export function useWizardExit({ onBack, saveInput }) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardDialog();
  const isExitIntercepted = Boolean(onBack || saveInput);

  // An intercepted iOS swipe would uncover the screen below and then spring back.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isExitIntercepted });
  }, [navigation, isExitIntercepted]);

  usePreventRemove(isExitIntercepted, async ({ data: { action } }) => {
    const isSystemBack = action.type === 'GO_BACK' && !action.payload?.closesWizard;
    if (isSystemBack && onBack) onBack();
    else if (!saveInput || (await saveInput()) || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  });

  return () => navigation.dispatch(CLOSE_ACTION);
}
