import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SettingsScreen({ route }) {
  return <Screen header={<TabHeader title={route.name} />} />;
}
