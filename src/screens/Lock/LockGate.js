import { useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ModalVisibilityContext } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { appBackgrounded, appForegrounded, selectIsLocked } from '../../redux/lockSlice';
import { selectSessionStatus } from '../../redux/sessionSlice';
import { layout } from '../../styles/layout';
import { LockScreen } from './LockScreen';

/** Reports app state changes to the lock. Returns whether iOS may be showing the app switcher. */
function useAppStateTracking() {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const [isInactive, setIsInactive] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'inactive') setIsInactive(true);
      if (appState === 'background') dispatch(appBackgrounded(clock.getTime()));
      if (appState === 'active') {
        dispatch(appForegrounded(clock.getTime()));
        setIsInactive(false);
      }
    });
    return () => subscription.remove();
  }, [clock, dispatch]);

  return isInactive;
}

function useAppSwitcherPrivacy() {
  const { appSwitcher } = useServices();
  const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';

  useEffect(() => {
    if (!isSignedIn) return undefined;
    appSwitcher.hideContent();
    return () => {
      appSwitcher.showContent();
    };
  }, [appSwitcher, isSignedIn]);
}

// The app switcher's blur on iOS covers the root view but not a Modal. iOS is also inactive during
// its paste and AutoFill prompts, whose text needs the focused input to stay mounted.
function getModalVisibility(isLocked, isInactive) {
  if (isLocked) return 'closed';
  return isInactive ? 'transparent' : 'visible';
}

/** Hides `children` while the app is locked. They stay mounted, so that typed text survives. */
export function LockGate({ children }) {
  const isLocked = useSelector(selectIsLocked);
  const isInactive = useAppStateTracking();
  useAppSwitcherPrivacy();

  return (
    <ModalVisibilityContext value={getModalVisibility(isLocked, isInactive)}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[layout.fill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && <LockScreen />}
    </ModalVisibilityContext>
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would destroy the native views, and with them each scroll position.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
