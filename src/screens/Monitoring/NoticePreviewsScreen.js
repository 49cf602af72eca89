import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { PersonAvatar } from '../../components/PersonAvatar';
import { Screen } from '../../components/Screen';
import { Button, Notice, StateCard } from '../../components/ui';
import { BeneficiariesIllustration } from '../Beneficiaries/BeneficiariesIllustration';
import { LinkRow } from './LinkRow';
import { LoadStateCard } from './LoadStateCard';
import { NoticeSheet } from './NoticeSheet';
import { TitledCard } from './TitledCard';
import { useNoticePreviews } from './useNoticePreviews';

function NoticeRow({ notice: { beneficiaryId: id, beneficiaryName: fullName }, ...props }) {
  return (
    <LinkRow
      leading={<PersonAvatar beneficiary={{ id, fullName }} />}
      title={fullName}
      {...props}
    />
  );
}

function RecipientsCard({ notices, onSelect }) {
  const { t } = useTranslation('monitoring');
  if (notices.length === 0) {
    return (
      <Notice title={t('warnings.noRecipient.title')} message={t('warnings.noRecipient.message')} />
    );
  }
  return (
    <TitledCard title={t('previews.recipients.title')} message={t('previews.recipients.message')}>
      {notices.map((notice) => (
        <NoticeRow
          key={notice.beneficiaryId}
          notice={notice}
          subtitle={t(`previews.channel.${notice.channel}`, { count: notice.shares.length })}
          onPress={() => onSelect(notice)}
        />
      ))}
    </TitledCard>
  );
}

function ExclusionsCard({ notices }) {
  const { t } = useTranslation('monitoring');
  const navigation = useNavigation();
  if (notices.length === 0) return null;

  function openFix({ exclusionReason, beneficiaryId }) {
    if (exclusionReason === 'no_allocation') navigation.popTo('Tabs', { screen: 'Assets' });
    else navigation.navigate('BeneficiaryEdit', { beneficiaryId });
  }

  return (
    <TitledCard title={t('previews.exclusions.title')} message={t('previews.exclusions.message')}>
      {notices.map((notice) => (
        <NoticeRow
          key={notice.beneficiaryId}
          notice={notice}
          subtitle={t(`previews.reason.${notice.exclusionReason}`)}
          onPress={() => openFix(notice)}
        />
      ))}
    </TitledCard>
  );
}

export function NoticePreviewsScreen({ navigation }) {
  const { t } = useTranslation('monitoring');
  const { notices, error, retryLoad } = useNoticePreviews();
  const [selectedNotice, setSelectedNotice] = useState(null);
  const addPerson = () => navigation.navigate('BeneficiaryEdit');

  return (
    <Screen header={<StackHeader title={t('previews.title')} />}>
      {!notices && <LoadStateCard error={error} onRetry={retryLoad} />}
      {notices?.length === 0 && (
        <StateCard
          illustration={<BeneficiariesIllustration />}
          title={t('previews.empty.title')}
          message={t('previews.empty.message')}
        >
          <Button label={t('previews.empty.action')} onPress={addPerson} />
        </StateCard>
      )}
      {notices?.length > 0 && (
        <>
          <RecipientsCard
            notices={notices.filter((notice) => !notice.exclusionReason)}
            onSelect={setSelectedNotice}
          />
          <ExclusionsCard notices={notices.filter((notice) => notice.exclusionReason)} />
        </>
      )}
      {selectedNotice && (
        <NoticeSheet notice={selectedNotice} onClose={() => setSelectedNotice(null)} />
      )}
    </Screen>
  );
}
