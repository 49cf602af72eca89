import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function HomeScreen({ route }) {
  return <Screen header={<TabHeader title={route.name} />} />;
}
