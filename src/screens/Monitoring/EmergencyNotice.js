import { useTranslation } from 'react-i18next';

import { Card, RowContent } from '../../components/ui';

export function EmergencyNotice() {
  const { t } = useTranslation('monitoring');
  return (
    <Card>
      <RowContent
        icon="medkit"
        tone="neutral"
        title={t('emergency.title')}
        subtitle={t('emergency.message')}
      />
    </Card>
  );
}
