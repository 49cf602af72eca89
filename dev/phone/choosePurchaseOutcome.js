import { Alert } from 'react-native';

import { SANDBOX_PROMPT } from '../fakeBilling';

export function choosePurchaseOutcome() {
  const { title, message, choices } = SANDBOX_PROMPT;
  return new Promise((resolve) => {
    const buttons = choices.map(({ outcome, label }) => ({
      text: label,
      onPress: () => resolve(outcome),
    }));
    // Android shows only the first three buttons; its back button cancels.
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve('cancel') });
  });
}
