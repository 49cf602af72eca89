import { useTranslation } from 'react-i18next';

import { ListCard, ListItem } from '../../components/ui';
import { listOutcomes } from '../../documents/questions';
import { useWizardText } from './useWizardText';

/** What the document says, one outcome per row. Without `onChangeStep(stepId)` it is read-only. */
export function OutcomeList({ context, onChangeStep }) {
  const { t } = useTranslation('wizard');
  const formatText = useWizardText(context);

  return (
    <ListCard>
      {listOutcomes(context).map(({ key, stepId, icon, title, detail, isEmpty }) => (
        <ListItem
          key={key}
          icon={isEmpty ? `${icon}-outline` : icon}
          tone={isEmpty ? 'neutral' : 'accent'}
          title={formatText(title)}
          subtitle={formatText(detail)}
          onPress={onChangeStep && (() => onChangeStep(stepId))}
          actionLabel={onChangeStep && (isEmpty ? t('review.add') : t('review.change'))}
        />
      ))}
    </ListCard>
  );
}
