import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SelfHelpFootnote } from '../../components/SelfHelpFootnote';
import { Notice } from '../../components/ui';
import { DOCUMENT_TYPES } from '../../constants/records';
import { STATE_NAMES } from '../../constants/regions';
import { formatStateName } from '../../documents';
import { selectProfile } from '../../redux/recordSelectors';
import { DocumentCard } from './DocumentCard';

export function DocumentsScreen() {
  const { t } = useTranslation('documents');
  const { region } = useSelector(selectProfile);
  const isState = region in STATE_NAMES;
  const subtitle = isState
    ? t('list.madeFor', { state: formatStateName(region) })
    : t('list.outsideStates');

  return (
    <Screen header={<TabHeader title={t('common:tabs.Documents')} subtitle={subtitle} />}>
      {!isState && <Notice icon="earth" message={t('findings:region_unsupported.message')} />}
      {DOCUMENT_TYPES.map((type) => (
        <DocumentCard key={type} type={type} />
      ))}
      <SelfHelpFootnote />
    </Screen>
  );
}
