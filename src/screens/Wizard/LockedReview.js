import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { Badge, Button, Notice } from '../../components/ui';
import { FormGuideNotice } from './FormGuideNotice';
import { OutcomeList } from './OutcomeList';

/** The saved answers of a paid document, read-only because the planner has no entitlement. */
export function LockedReview({ context }) {
  const { type } = context;
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall', { type });

  return (
    <Screen
      header={
        <StackHeader
          isDismissible
          title={t(`title.${type}`)}
          subtitle={t('locked.subtitle')}
          trailing={<Badge label={t('locked.badge')} />}
        />
      }
      footer={<Button icon="lock-open" label={t('locked.action')} onPress={openPaywall} />}
    >
      <ScreenIntro title={t('review.title')} />
      <Notice
        tone="accent"
        icon="lock-closed"
        title={t('locked.title')}
        message={t('locked.message')}
      />
      <FormGuideNotice context={context} />
      <OutcomeList context={context} />
    </Screen>
  );
}
