import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Button, Text } from '../../components/ui';
import { useSignOut } from '../../hooks/useSignOut';
import { selectUser } from '../../redux/accountSlice';
import { layout } from '../../styles/layout';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function OnboardingScreen() {
  const { t } = useTranslation('profile');
  const email = useSelector(selectUser)?.email;
  const { control, isSaving, saveProfile } = useProfileForm();
  const [requestSignOut] = useSignOut();

  return (
    <Screen
      header={<TabHeader title={t('onboarding.title')} subtitle={t('onboarding.subtitle')} />}
      footer={<Button label={t('common:continue')} isLoading={isSaving} onPress={saveProfile} />}
    >
      <ProfileFields control={control} />
      <View>
        {email ? (
          <Text variant="secondary" style={layout.centerText}>
            {t('onboarding.signedInAs', { email })}
          </Text>
        ) : null}
        <Button
          variant="link"
          isCompact
          label={t('onboarding.switchAccount')}
          onPress={requestSignOut}
        />
      </View>
    </Screen>
  );
}
