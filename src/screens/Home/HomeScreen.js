import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Avatar, Touchable } from '../../components/ui';
import { STATE_NAMES } from '../../constants/regions';
import { getFirstName } from '../../lib/names';
import { selectIsDocumentAvailable } from '../../redux/documentSelectors';
import { selectPlan, selectProfile } from '../../redux/recordSelectors';
import { DistributionCard } from './DistributionCard';
import { NextStepCard } from './NextStepCard';
import { PlanAdvice, PlanNotices } from './PlanNotices';
import { ProgressCards } from './ProgressCards';
import { StartCard } from './StartCard';
import { SyncNotices } from './SyncNotices';

function selectIsEmptyState(state) {
  const { assets, beneficiaries, documents } = selectPlan(state);
  const recordCount = assets.length + beneficiaries.length + documents.length;
  return recordCount === 0 && selectIsDocumentAvailable(state, 'will');
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const { legalName, region } = useSelector(selectProfile);
  const isEmptyState = useSelector(selectIsEmptyState);
  const stateName = STATE_NAMES[region];
  const openProfile = () => navigation.navigate('ProfileEdit');

  const header = (
    <TabHeader
      title={t('greeting', { name: getFirstName(legalName) })}
      subtitle={stateName ? t('statePlan', { stateName }) : t('plan')}
      trailing={
        <Touchable aria-label={t('editProfile')} onPress={openProfile}>
          <Avatar name={legalName} />
        </Touchable>
      }
    />
  );

  return (
    <Screen header={header}>
      <SyncNotices />
      {isEmptyState ? (
        <StartCard />
      ) : (
        <>
          <NextStepCard />
          <PlanNotices />
          <ProgressCards />
          <DistributionCard />
          <PlanAdvice />
        </>
      )}
    </Screen>
  );
}
