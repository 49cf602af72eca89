import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Button, showToast, Text } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { layout } from '../../styles/layout';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileEditScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { control, isDirty, isSaving, isSaved, saveProfile } = useProfileForm();
  useDiscardGuard(isDirty && !isSaved);

  // In an effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (!isSaved) return;
    showToast(t('common:saved'));
    navigation.goBack();
  }, [isSaved, navigation, t]);

  return (
    <Screen
      header={<StackHeader title={t('edit.title')} />}
      footer={
        <Button label={t('common:save')} isLoading={isSaving || isSaved} onPress={saveProfile} />
      }
    >
      <ProfileFields control={control} />
      <Text variant="secondary" style={[layout.centerText, layout.gutter]}>
        {t('edit.notice')}
      </Text>
    </Screen>
  );
}
