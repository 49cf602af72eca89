import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard, ListItem, Spinner } from '../../components/ui';
import { STATE_NAMES } from '../../constants/regions';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { selectUser } from '../../redux/accountSlice';
import { selectProfile } from '../../redux/recordSelectors';
import { Section } from './Section';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { region, maritalStatus } = useSelector(selectProfile);
  const user = useSelector(selectUser);
  const [restorePurchases, isRestoring] = useRestorePurchases();

  return (
    <Section title={t('account.title')}>
      <ListCard>
        <ListItem
          icon="person"
          title={t('account.profile')}
          subtitle={t('account.profileSummary', {
            region: STATE_NAMES[region] ?? t('profile:region.other'),
            maritalStatus: t(`profile:maritalStatus.options.${maritalStatus}`),
          })}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
        <ListItem
          icon="at"
          title={t('account.email')}
          subtitle={user?.email ?? t('account.emailMissing')}
          onPress={() => navigation.navigate('AccountEmail')}
        />
        <ListItem
          icon="bag-check"
          title={t('account.restore')}
          subtitle={t('account.restoreHint')}
          trailing={isRestoring && <Spinner />}
          onPress={restorePurchases}
        />
      </ListCard>
    </Section>
  );
}
