import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MonitoringScreen({ route }) {
  return <Screen header={<StackHeader title={route.name} />} />;
}
