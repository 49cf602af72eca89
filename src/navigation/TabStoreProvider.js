import { useState } from 'react';
import { Provider as StoreProvider, useStore } from 'react-redux';

function createTabStore(store, navigation, routeKey) {
  let state = store.getState();

  function subscribe(listener) {
    function updateState() {
      const { routes, index } = navigation.getState();
      if (routes[index].key !== routeKey) return;
      state = store.getState();
      listener();
    }

    const unsubscribeFromStore = store.subscribe(updateState);
    const removeFocusListener = navigation.addListener('focus', updateState);
    // The store can change between the tab's first render and this subscription.
    updateState();
    return () => {
      unsubscribeFromStore();
      removeFocusListener();
    };
  }

  return { ...store, getState: () => state, subscribe };
}

/**
 * Passes state changes to a tab only while it is the selected one. Thunks read the current state.
 * A hidden tab stays mounted, and would otherwise compare every document with the plan on each
 * save: `freezeOnBlur` stops its renders, but not its selectors.
 */
export function TabStoreProvider({ navigation, route, children }) {
  const store = useStore();
  const [tabStore] = useState(() => createTabStore(store, navigation, route.key));
  return <StoreProvider store={tabStore}>{children}</StoreProvider>;
}
