import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/ui';
import { formatMediumDate } from '../../lib/dates';
import { selectIsDocumentSigned, selectLatestSignedCopy } from '../../redux/documentSelectors';
import { isSignableType } from './documentStatus';
import { findSigningGuide, getOfficialFormUrl } from './documentVersion';

function useReminderContent(version) {
  const { t } = useTranslation('documents');
  const { type } = version;
  const latestCopy = useSelector((state) => selectLatestSignedCopy(state, type));
  const isSigned = useSelector((state) => selectIsDocumentSigned(state, type));
  const summary = useMemo(() => findSigningGuide(version)?.summary, [version]);

  if (version.signedCopy || isSigned) {
    return {
      tone: 'success',
      icon: 'ribbon',
      title: t('signedOn', { date: formatMediumDate((version.signedCopy ?? latestCopy).signedOn) }),
      message: t('reminder.paperCounts'),
      actionLabel: t('details'),
    };
  }
  if (!isSignableType(type)) {
    return { icon: 'book', title: t('reminder.keepWithWill'), message: summary };
  }
  if (latestCopy) {
    const date = formatMediumDate(latestCopy.signedOn);
    return { title: t('reminder.unsigned'), message: t('reminder.earlierCopy', { date }) };
  }
  const title = getOfficialFormUrl(version) ? t('reminder.signStateForm') : t('reminder.unsigned');
  return { title, message: summary };
}

export function SigningReminder({ version }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const content = useReminderContent(version);

  return (
    <Notice
      tone="accent"
      icon="create"
      actionLabel={t('reminder.how')}

      onPress={() => navigation.navigate('Signing', { type: version.type }, { pop: true })}
      {...content}
    />
  );
}
