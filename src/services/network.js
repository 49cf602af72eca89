import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** Calls `listener` when connectivity changes. Returns the function that unsubscribes. */
  onChange(listener) {
    const subscription = addNetworkStateListener(() => listener());
    return () => subscription.remove();
  },
};
