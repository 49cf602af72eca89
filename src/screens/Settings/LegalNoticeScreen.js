import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { TopicList } from './TopicList';

const TOPIC_ICONS = {
  drafting: 'document-text',
  signing: 'create',
  regions: 'map',
  attorney: 'briefcase',
  monitoring: 'pulse',
};

export function LegalNoticeScreen() {
  const { t } = useTranslation('about');
  return (
    <Screen header={<StackHeader title={t('legal.header')} />}>
      <ScreenIntro title={t('legal.title')} message={t('legal.message')} />
      <TopicList textKey="about:legal.topics" iconsByTopic={TOPIC_ICONS} />
    </Screen>
  );
}
