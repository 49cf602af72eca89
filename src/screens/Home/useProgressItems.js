import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOpenDocument } from '../../hooks/useOpenDocument';
import { formatShortDate } from '../../lib/dates';
import { getDisplayState, isMonitorRunning } from '../../lib/monitor';
import { POA_TYPES } from '../../lib/nextStep';
import { selectMonitor } from '../../redux/accountSlice';
import { selectCurrentDate } from '../../redux/deviceSlice';
import { selectLatestSignedCopy } from '../../redux/documentSelectors';
import { selectDocumentProgress, selectIncompleteAssets } from '../../redux/progressSelectors';
import { selectAssets, selectBeneficiaries } from '../../redux/recordSelectors';

const STATUSES_BY_PROGRESS = ['ready', 'outdated', 'draft', 'not_started'];

/** Returns the six parts of a plan as `[{name, icon, isDone, isUnavailable?, caption, onPress}]`. */
export function useProgressItems() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const assetCount = useSelector((state) => selectAssets(state).length);
  const incompleteCount = useSelector((state) => selectIncompleteAssets(state).length);
  const beneficiaryCount = useSelector((state) => selectBeneficiaries(state).length);
  const documents = useSelector(selectDocumentProgress);
  const signedWill = useSelector((state) => selectLatestSignedCopy(state, 'will'));
  const monitor = useSelector(selectMonitor);
  const currentDate = useSelector(selectCurrentDate);

  const { will } = documents;
  const poaStatus = STATUSES_BY_PROGRESS.find((status) =>
    POA_TYPES.some((type) => documents[type].status === status),
  );
  const monitorState = monitor ? getDisplayState(monitor, currentDate) : 'off';

  /** Returns the fields that replace an item's own if the planner's region has none of `types`. */
  function getRegionOverrides(types) {
    if (types.some((type) => documents[type].isAvailable)) return {};
    return {
      isDone: false,
      isUnavailable: true,
      caption: t('progress.unavailable'),
      onPress: () => openDocument(types[0]),
    };
  }

  return [
    {
      name: 'profile',
      icon: 'person',
      isDone: true,
      caption: t('progress.profile.caption'),
      onPress: () => navigation.navigate('ProfileEdit'),
    },
    {
      name: 'assets',
      icon: 'wallet',
      isDone: assetCount > 0 && incompleteCount === 0,
      caption: t('progress.assets.caption', {
        count: assetCount,
        completeCount: assetCount - incompleteCount,
      }),
      onPress: () => navigation.navigate('Assets'),
    },
    {
      name: 'beneficiaries',
      icon: 'people',
      isDone: beneficiaryCount > 0,
      caption: t('progress.beneficiaries.caption', { count: beneficiaryCount }),
      onPress: () => navigation.navigate('Beneficiaries'),
    },
    {
      name: 'will',
      icon: 'document-text',
      isDone: will.status === 'ready',
      caption:
        will.status === 'ready' && will.isSigned
          ? t('progress.signed', { date: formatShortDate(signedWill.signedOn) })
          : t(`progress.status.${will.status}`),
      onPress: () => openDocument('will'),
      ...getRegionOverrides(['will']),
    },
    {
      name: 'poa',
      icon: 'shield-checkmark',
      isDone: poaStatus === 'ready',
      caption: t(`progress.status.${poaStatus}`),
      onPress: () => navigation.navigate('Documents'),
      ...getRegionOverrides(POA_TYPES),
    },
    {
      name: 'monitoring',
      icon: 'pulse',
      isDone: isMonitorRunning(monitor),
      caption: t(`progress.monitoring.${monitorState}`, {
        date: monitor?.nextDue && formatShortDate(monitor.nextDue),
      }),
      onPress: () => navigation.navigate('Monitoring'),
    },
  ];
}
