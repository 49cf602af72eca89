import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Button, ListCard, ListItem } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useSignOut } from '../../hooks/useSignOut';
import { AccountCard } from './AccountCard';
import { AccountSection } from './AccountSection';
import { LockSwitch } from './LockSwitch';
import { NotificationSection } from './NotificationSection';
import { Section } from './Section';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const [requestSignOut, isSigningOut] = useSignOut();

  return (
    <Screen header={<TabHeader title={t('common:tabs.Settings')} />}>
      <AccountCard />
      <AccountSection />
      <Section title={t('privacy.title')}>
        <ListCard>
          <LockSwitch />
          <ListItem
            icon="download"
            title={t('export.action')}
            subtitle={t('export.hint')}
            onPress={() => navigation.navigate('Export')}
          />
        </ListCard>
      </Section>
      <NotificationSection />
      <ThemeSection />
      <Section title={t('about.title')}>
        <ListCard>
          <ListItem
            icon="shield-checkmark"
            title={t('about:privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListItem
            icon="information-circle"
            title={t('about:legal.header')}
            onPress={() => navigation.navigate('LegalNotice')}
          />
        </ListCard>
      </Section>
      <View style={styles.actions}>
        <Button
          variant="outlined"
          icon="log-out-outline"
          label={t('auth:signOut.action')}
          isLoading={isSigningOut}
          onPress={requestSignOut}
        />
        <Button
          variant="dangerTinted"
          icon="trash-outline"
          label={t('deleteAccount.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, marginTop: SPACING.md },
});
