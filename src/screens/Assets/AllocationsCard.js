import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SharesEditor } from '../../components/people';
import { Card, Notice } from '../../components/ui';
import { formatPercent } from '../../lib/allocations';
import { getUnassignedPercent } from '../../lib/shareForm';
import { layout } from '../../styles/layout';

export function AllocationsCard({ control }) {
  const { t } = useTranslation('assets');
  const [rows, transferMethod] = useWatch({ control, name: ['allocations', 'transferMethod'] });
  const unassignedPercent = rows.length > 0 ? getUnassignedPercent(rows) : null;

  return (
    <Card style={layout.stack}>
      <SharesEditor
        control={control}
        name="allocations"
        title={t('allocations.title')}
        emptyMessage={t('allocations.empty')}
      />
      {unassignedPercent && (
        <Notice
          title={t('allocations.unassigned', { percent: formatPercent(unassignedPercent) })}
          message={t('allocations.unassignedMessage', { context: transferMethod })}
        />
      )}
    </Card>
  );
}
