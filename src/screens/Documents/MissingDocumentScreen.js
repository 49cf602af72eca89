import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { PageIllustration } from '../../components/PageIllustration';
import { Screen } from '../../components/Screen';
import { Button, StateCard } from '../../components/ui';

/** Replaces a screen whose record another device has deleted or turned back into a draft. */
export function MissingDocumentScreen({ type }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();

  return (
    <Screen header={<StackHeader title={t(`common:documentType.${type}`)} />}>
      <StateCard
        illustration={<PageIllustration width={80} />}
        title={t('missing.title')}
        message={t('missing.message')}
      >
        <Button
          label={t('missing.action')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Documents' })}
        />
      </StateCard>
    </Screen>
  );
}
