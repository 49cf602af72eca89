import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card, RowContent } from '../../components/ui';
import { selectProfile } from '../../redux/recordSelectors';

export function EmergencyNotice() {
  const { t } = useTranslation('monitoring');
  const { region } = useSelector(selectProfile);
  return (
    <Card>
      <RowContent
        icon="medkit"
        tone="neutral"
        title={t('emergency.title')}
        subtitle={t('emergency.message', { context: region })}
      />
    </Card>
  );
}
