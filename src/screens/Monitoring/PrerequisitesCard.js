import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RowContent } from '../../components/ui';
import { formatVerifierNames } from '../../lib/monitor';
import { selectUser } from '../../redux/accountSlice';
import { selectAssets, selectBeneficiaries } from '../../redux/recordSelectors';
import { LinkRow } from './LinkRow';
import { TitledCard } from './TitledCard';

function selectBeneficiaryFixRoute(state) {
  if (selectBeneficiaries(state).length === 0) return 'BeneficiaryEdit';
  return selectAssets(state).length === 0 ? 'AssetEdit' : 'NoticePreviews';
}

export function PrerequisitesCard({ monitor, onEditVerifier }) {
  const { t } = useTranslation('monitoring');
  const navigation = useNavigation();
  const { email } = useSelector(selectUser);
  const fixRoute = useSelector(selectBeneficiaryFixRoute);
  const { missingPrerequisites, verifiers } = monitor;
  const params = { email, names: formatVerifierNames(verifiers), context: fixRoute };

  const prerequisites = [
    { name: 'email', icon: 'mail', onPress: () => navigation.navigate('AccountEmail') },
    { name: 'verifier', icon: 'help-buoy', onPress: () => onEditVerifier(verifiers[0] ?? {}) },
    { name: 'beneficiary', icon: 'people', onPress: () => navigation.navigate(fixRoute) },
  ];

  return (
    <TitledCard title={t('prerequisites.title', { count: missingPrerequisites.length })}>
      {prerequisites.map(({ name, ...props }) =>
        missingPrerequisites.includes(name) ? (
          <LinkRow
            key={name}
            tone="warning"
            title={t(`prerequisites.${name}.action`)}
            subtitle={t(`prerequisites.${name}.reason`, params)}
            {...props}
          />
        ) : (
          <RowContent
            key={name}
            icon="checkmark"
            tone="success"
            title={t(`prerequisites.${name}.done`)}
            subtitle={t(`prerequisites.${name}.detail`, params)}
          />
        ),
      )}
    </TitledCard>
  );
}
