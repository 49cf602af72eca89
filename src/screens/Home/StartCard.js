import { useTranslation } from 'react-i18next';

import { Button, RowContent, StateCard } from '../../components/ui';
import { useOpenWizard } from '../../hooks/useOpenWizard';
import { WillIllustration } from './WillIllustration';

const STEP_ICONS = { people: 'people', read: 'document-text', sign: 'create' };

export function StartCard() {
  const { t } = useTranslation('home');
  const openWizard = useOpenWizard();
  const startWill = () => openWizard('will');

  return (
    <StateCard illustration={<WillIllustration />} title={t('empty.title')}>
      {Object.entries(STEP_ICONS).map(([step, icon]) => (
        <RowContent
          key={step}
          icon={icon}
          title={t(`empty.${step}.title`)}
          subtitle={t(`empty.${step}.message`)}
        />
      ))}
      <Button label={t('nextStep.startWill.action')} onPress={startWill} />
    </StateCard>
  );
}
