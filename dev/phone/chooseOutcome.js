import { Alert } from 'react-native';

/** Asks the developer what a stand-in answers. Resolves to a choice's `outcome`, or to cancel. */
export function chooseOutcome({ title, message, choices }) {
  return new Promise((resolve) => {
    const buttons = choices.map(({ outcome, label }) => ({
      text: label,
      onPress: () => resolve(outcome),
    }));
    // Android shows only the first three buttons; its back button cancels.
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve('cancel') });
  });
}
