import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from './src/components/ThemeProvider';
import { ServicesContext } from './src/hooks/useServices';
import { i18n } from './src/locales/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import { createStore } from './src/redux/store';

export function App({ services }) {
  const [store] = useState(() => createStore(services));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <AppNavigation />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

/** Starts the app with an entry point's `services`. */
export function registerApp(services) {
  services.systemUi.keepSplashScreen();
  registerRootComponent(() => <App services={services} />);
}
