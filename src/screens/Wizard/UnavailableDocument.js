import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Button, IconTile, StateCard } from '../../components/ui';

export function UnavailableDocument({ type }) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();
  const openProfile = () => navigation.navigate('ProfileEdit');

  return (
    <Screen header={<StackHeader isDismissible title={t(`title.${type}`)} />}>
      <StateCard
        illustration={<IconTile icon="earth" isLarge />}
        title={t('findings:region_unsupported.title')}
        message={t('findings:region_unsupported.message')}
      >
        <Button label={t('documents:changeState')} onPress={openProfile} />
      </StateCard>
    </Screen>
  );
}
