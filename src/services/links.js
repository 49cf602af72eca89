import { Linking } from 'react-native';

export function createLinks() {
  let isInitialUrlConsumed = false;

  return {
    /** Calls `listener(url)` once per link that opens the app. Returns the unsubscribe function. */
    onOpen(listener) {
      // getInitialURL returns the same URL for the life of the process.
      if (!isInitialUrlConsumed) Linking.getInitialURL().then((url) => url && listener(url));
      isInitialUrlConsumed = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
