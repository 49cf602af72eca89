import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AssetsScreen } from '../screens/Assets/AssetsScreen';
import { BeneficiariesScreen } from '../screens/Beneficiaries/BeneficiariesScreen';
import { DocumentsScreen } from '../screens/Documents/DocumentsScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TabBar } from './TabBar';
import { TabStoreProvider } from './TabStoreProvider';
import { useMonitoringLinks } from './useMonitoringLinks';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  // Subscribed here, because the Monitoring route exists exactly while the tabs do.
  useMonitoringLinks();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={(props) => <TabStoreProvider {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Assets" component={AssetsScreen} />
      <Tab.Screen name="Beneficiaries" component={BeneficiariesScreen} />
      <Tab.Screen name="Documents" component={DocumentsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
