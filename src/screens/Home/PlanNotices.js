import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { FindingNotice } from '../../components/FindingNotice';
import { OutdatedNotice } from '../../components/OutdatedNotice';
import { Notice, Text } from '../../components/ui';
import { DOCUMENT_TYPES } from '../../constants/records';
import { SPACING } from '../../constants/theme';
import { formatPercent, FULL_SHARE, sumShares } from '../../lib/allocations';
import { formatHundredths } from '../../lib/hundredths';
import {
  selectDocumentProgress,
  selectIncompleteAssets,
  selectNextStep,
  selectPlanFindings,
} from '../../redux/progressSelectors';
import { NoticeList } from './NoticeList';

function AllocationNotice({ asset: { id, name, transferMethod, allocations } }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const assignedShare = sumShares(allocations);
  const params = {
    name,
    context: assignedShare === 0 ? 'unassigned' : undefined,
    assigned: formatPercent(formatHundredths(assignedShare)),
    remainder: formatPercent(formatHundredths(FULL_SHARE - assignedShare)),
  };
  const openAsset = () => navigation.navigate('AssetEdit', { assetId: id });

  return (
    <Notice
      title={t('allocation.title', params)}
      message={
        transferMethod === 'will'
          ? t('allocation.residue', params)
          : t('allocation.outsideWill', params)
      }
      actionLabel={t('common:fix')}
      onPress={openAsset}
    />
  );
}

function renderFindings(findings, isBlocking) {
  // Several documents can report the same text, as each does for an unsupported region.
  const noticesByText = new Map();
  for (const { type, finding } of findings) {
    const key = JSON.stringify([finding.textKey, finding.params]);
    if (finding.isBlocking === isBlocking && !noticesByText.has(key)) {
      noticesByText.set(key, <FindingNotice key={key} type={type} finding={finding} />);
    }
  }
  return [...noticesByText.values()];
}

/** What needs the planner's action: outdated documents, blocking findings and unassigned shares. */
export function PlanNotices() {
  const nextStep = useSelector(selectNextStep);
  const findings = useSelector(selectPlanFindings);
  const incompleteAssets = useSelector(selectIncompleteAssets);
  const documents = useSelector(selectDocumentProgress);
  const otherTypes = DOCUMENT_TYPES.filter(
    (type) => documents[type].isAvailable && type !== nextStep.documentType,
  );

  return (
    <>
      {otherTypes.map((type) => (
        <OutdatedNotice key={type} type={type} hasDocumentName />
      ))}
      <NoticeList>
        {renderFindings(findings, true)}
        {incompleteAssets.map((asset) => (
          <AllocationNotice key={asset.id} asset={asset} />
        ))}
      </NoticeList>
    </>
  );
}

/** Advisory findings. A valid plan can have them permanently, so they go below the progress. */
export function PlanAdvice() {
  const { t } = useTranslation('home');
  const notices = renderFindings(useSelector(selectPlanFindings), false);
  if (notices.length === 0) return null;

  return (
    <>
      <Text role="heading" variant="heading" style={styles.heading}>
        {t('advice')}
      </Text>
      <NoticeList>{notices}</NoticeList>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
});
