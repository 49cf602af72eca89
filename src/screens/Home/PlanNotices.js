import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FindingNotice } from '../../components/FindingNotice';
import { OutdatedNotice } from '../../components/OutdatedNotice';
import { Button, Notice } from '../../components/ui';
import { DOCUMENT_TYPES } from '../../constants/records';
import { formatPercent, FULL_SHARE, sumShares } from '../../lib/allocations';
import { formatHundredths } from '../../lib/hundredths';
import {
  selectIncompleteAssets,
  selectNextStep,
  selectPlanFindings,
} from '../../redux/progressSelectors';

const INITIAL_WARNING_COUNT = 2;
const WARNING_PAGE_SIZE = 20;

function AllocationNotice({ asset: { id, name, transferMethod, allocations } }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const assignedShare = sumShares(allocations);
  const params = {
    name,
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
  return findings
    .filter(({ finding }) => finding.isBlocking === isBlocking)
    .map((props, index) => <FindingNotice key={index} {...props} />);
}

/** Outdated documents and blocking findings, then the first warnings with a button for more. */
export function PlanNotices() {
  const { t } = useTranslation('home');
  const nextStep = useSelector(selectNextStep);
  const findings = useSelector(selectPlanFindings);
  const incompleteAssets = useSelector(selectIncompleteAssets);
  const [visibleCount, setVisibleCount] = useState(INITIAL_WARNING_COUNT);

  const warnings = [
    ...incompleteAssets.map((asset) => <AllocationNotice key={asset.id} asset={asset} />),
    ...renderFindings(findings, false),
  ];

  return (
    <>
      {DOCUMENT_TYPES.filter((type) => type !== nextStep.documentType).map((type) => (
        <OutdatedNotice key={type} type={type} hasDocumentName />
      ))}
      {renderFindings(findings, true)}
      {warnings.slice(0, visibleCount)}
      {warnings.length > visibleCount && (
        <Button
          variant="link"
          isCompact
          trailingIcon="chevron-down"
          label={t('moreWarnings', { count: warnings.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + WARNING_PAGE_SIZE)}
        />
      )}
    </>
  );
}
