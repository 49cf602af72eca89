import { Card, Text } from '../../components/ui';
import { layout } from '../../styles/layout';

export function SectionCard({ title, children }) {
  return (
    <Card style={layout.stack}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}
