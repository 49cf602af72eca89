import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';

/** Renders nothing unless the planner's state gets an official form guide. */
export function FormGuideNotice({ context: { offer, terms } }) {
  const { t } = useTranslation('wizard');
  if (offer.kind !== 'official_form_guide') return null;
  return (
    <Notice
      icon="information-circle"
      title={t('formGuide.title', terms)}
      message={t('formGuide.message')}
    />
  );
}
