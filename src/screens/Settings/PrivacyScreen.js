import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { Section } from './Section';
import { TopicList } from './TopicList';

const ICONS_BY_SECTION = {
  stored: {
    profile: 'person',
    people: 'people',
    assets: 'wallet',
    documents: 'document-text',
    monitoring: 'pulse',
    account: 'key',
  },
  access: { protection: 'shield-checkmark', others: 'eye-off', removal: 'trash' },
};

export function PrivacyScreen() {
  const { t } = useTranslation('about');
  return (
    <Screen header={<StackHeader title={t('privacy.header')} />}>
      <ScreenIntro title={t('privacy.title')} message={t('privacy.message')} />
      {Object.entries(ICONS_BY_SECTION).map(([section, iconsByTopic]) => (
        <Section key={section} title={t(`privacy.${section}.title`)}>
          <TopicList textKey={`about:privacy.${section}.topics`} iconsByTopic={iconsByTopic} />
        </Section>
      ))}
    </Screen>
  );
}
