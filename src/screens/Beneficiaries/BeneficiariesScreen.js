import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RecordListScreen } from '../../components/records';
import { selectSortedBeneficiaries } from '../../redux/beneficiarySelectors';
import { BeneficiariesIllustration } from './BeneficiariesIllustration';
import { BeneficiaryRow } from './BeneficiaryRow';

const renderBeneficiary = ({ item }) => <BeneficiaryRow beneficiary={item} />;

export function BeneficiariesScreen({ navigation }) {
  const { t } = useTranslation('beneficiaries');
  const beneficiaries = useSelector(selectSortedBeneficiaries);
  const charityCount = beneficiaries.filter((person) => person.relationship === 'charity').length;
  const personCount = beneficiaries.length - charityCount;
  const relationshipNames = t('common:relationship', { returnObjects: true });
  const summary = [
    personCount > 0 && t('personCount', { count: personCount }),
    charityCount > 0 && t('charityCount', { count: charityCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <RecordListScreen
      type="beneficiary"
      title={t('common:tabs.Beneficiaries')}
      subtitle={summary || t('empty.subtitle')}
      records={beneficiaries}
      renderItem={renderBeneficiary}
      getSearchText={({ fullName, relationship }) =>
        [fullName, relationshipNames[relationship]].join(' ')
      }
      emptyState={{
        illustration: <BeneficiariesIllustration />,
        title: t('empty.title'),
        message: t('empty.message'),
        actionLabel: t('people:shares.add'),
      }}
      addLabel={t('add')}
      onAdd={() => navigation.navigate('BeneficiaryEdit')}
    />
  );
}
