import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Avatar, Touchable } from '../../components/ui';
import { STATE_NAMES } from '../../constants/regions';
import { getFirstName } from '../../lib/names';
import { selectMonitor } from '../../redux/accountSlice';
import { selectIsDocumentAvailable } from '../../redux/documentSelectors';
import { selectNextStep } from '../../redux/progressSelectors';
import { selectPlan, selectProfile } from '../../redux/recordSelectors';
import { CheckInCard } from './CheckInCard';
import { DistributionCard } from './DistributionCard';
import { MonitorNotices } from './MonitorNotices';
import { NextStepCard } from './NextStepCard';
import { PlanAdvice, PlanNotices } from './PlanNotices';
import { ProgressCards } from './ProgressCards';
import { StartCard } from './StartCard';
import { SyncNotices } from './SyncNotices';

function selectIsEmptyState(state) {
  const { assets, beneficiaries, documents } = selectPlan(state);
  const recordCount = assets.length + beneficiaries.length + documents.length;
  return (
    recordCount === 0 && !selectMonitor(state)?.enabled && selectIsDocumentAvailable(state, 'will')
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const { legalName, region } = useSelector(selectProfile);
  const isEmptyState = useSelector(selectIsEmptyState);
  const shouldCheckIn = useSelector((state) => selectNextStep(state).name === 'checkIn');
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
          {shouldCheckIn ? <CheckInCard /> : <NextStepCard />}
          <MonitorNotices />
          <PlanNotices />
          <ProgressCards />
          <DistributionCard />
          <PlanAdvice />
        </>
      )}
    </Screen>
  );
}
