import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorBoundary, FailureView } from '../components/ErrorBoundary';
import { DialogProvider, ToastContainer } from '../components/ui';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useBillingRefresh } from '../hooks/useBillingRefresh';
import { useReminders } from '../hooks/useReminders';
import { useServices } from '../hooks/useServices';
import { selectSessionStatus } from '../redux/sessionSlice';
import { restoreSession } from '../redux/sessionThunks';
import { LockGate } from '../screens/Lock/LockGate';
import { useTheme } from '../styles/theming';
import { RootNavigator } from './RootNavigator';
import { navigationRef } from './navigationRef';

function createNavigationTheme({ name, colors }) {
  const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/** Keeps the splash screen up until the session is known, then shows the navigator. */
export function AppNavigation() {
  const dispatch = useDispatch();
  const theme = useTheme();
  const { systemUi } = useServices();
  const sessionStatus = useSelector(selectSessionStatus);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useAppLifecycle();
  useBillingRefresh();
  useReminders();

  useEffect(() => {
    if (sessionStatus !== 'restoring') systemUi.hideSplashScreen();
  }, [sessionStatus, systemUi]);

  if (sessionStatus === 'restoring') return null;
  if (sessionStatus === 'restoreFailed')
    return <FailureView onRetry={() => dispatch(restoreSession())} />;

  // The key discards every screen and open dialog of a session that ended.
  return (
    <ErrorBoundary key={sessionStatus}>
      <LockGate>
        <DialogProvider>
          <NavigationContainer ref={navigationRef} theme={navigationTheme}>
            <RootNavigator />
          </NavigationContainer>
        </DialogProvider>
        <ToastContainer />
      </LockGate>
    </ErrorBoundary>
  );
}
