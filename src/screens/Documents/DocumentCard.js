import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { OutdatedNotice } from '../../components/OutdatedNotice';
import { Badge, Card, Icon, IconTile, Text, Touchable, useIsTextLarge } from '../../components/ui';
import { DOCUMENT_TYPE_ICONS } from '../../constants/icons';
import { PAID_DOCUMENT_TYPES } from '../../constants/records';
import { SPACING } from '../../constants/theme';
import { getDocumentOffer } from '../../documents';
import { useOpenDocument } from '../../hooks/useOpenDocument';
import { formatMediumDate } from '../../lib/dates';
import {
  selectDocument,
  selectIsDocumentLocked,
  selectIsDocumentSigned,
  selectLatestSignedCopy,
  selectWizardProgress,
} from '../../redux/documentSelectors';
import { selectProfile } from '../../redux/recordSelectors';
import { layout } from '../../styles/layout';
import { GoverningCopyNotice } from './GoverningCopyNotice';
import { isSignableType, selectDisplayStatus, STATUS_TONES } from './documentStatus';

function useSubtitle(type, status) {
  const { t } = useTranslation('documents');
  const generatedAt = useSelector((state) => selectDocument(state, type)?.generatedAt);
  const hasDocument = useSelector((state) => Boolean(selectDocument(state, type)));
  const progress = useSelector((state) => status === 'draft' && selectWizardProgress(state, type));

  if (progress) return t('list.progress', progress);
  if (generatedAt) return t('list.generatedOn', { date: formatMediumDate(generatedAt) });
  return hasDocument ? t('list.answersSaved') : t(`purpose.${type}`);
}

function useBadges(type, status) {
  const { t } = useTranslation('documents');
  const isLocked = useSelector((state) => selectIsDocumentLocked(state, type));
  const isSigned = useSelector((state) => selectIsDocumentSigned(state, type));
  const signedCopy = useSelector((state) => selectLatestSignedCopy(state, type));
  const region = useSelector(
    (state) => selectDocument(state, type)?.inputSnapshot?.region ?? selectProfile(state).region,
  );
  const isGenerated = status === 'ready' || status === 'outdated';
  const isFree = !PAID_DOCUMENT_TYPES.includes(type) && status !== 'unavailable';
  const isFormGuide = getDocumentOffer(type, region).kind === 'official_form_guide';

  return [
    { label: t(`status.${status}`), tone: STATUS_TONES[status] },
    isSigned && {
      label: t('signedOn', { date: formatMediumDate(signedCopy.signedOn) }),
      tone: 'success',
    },
    status === 'ready' && isSignableType(type) && !isSigned && { label: t('list.notSigned') },
    isGenerated && isLocked && { label: t('list.editingLocked') },
    isFormGuide && { label: t('list.formGuide') },
    isFree && !isSigned && { label: t('list.free') },
  ].filter(Boolean);
}

export function DocumentCard({ type }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const status = useSelector((state) => selectDisplayStatus(state, type));
  const title = t(`common:documentType.${type}`);
  const subtitle = useSubtitle(type, status);
  const isTextLarge = useIsTextLarge();
  const badges = useBadges(type, status);

  return (
    <Card style={layout.stack}>
      <Touchable
        aria-label={[title, ...badges.map(({ label }) => label), subtitle].join(', ')}
        onPress={() => openDocument(type)}
        style={styles.summary}
      >
        {!isTextLarge && <IconTile icon={DOCUMENT_TYPE_ICONS[type]} tone={STATUS_TONES[status]} />}
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <View style={layout.fill}>
              <Text variant="title">{title}</Text>
              <Text variant="secondary">{subtitle}</Text>
            </View>
            <Icon
              name={status === 'locked' ? 'lock-closed' : 'chevron-forward'}
              size={18}
              color="secondaryText"
            />
          </View>
          <View style={layout.wrap}>
            {badges.map(({ label, tone }) => (
              <Badge key={label} label={label} tone={tone} />
            ))}
          </View>
        </View>
      </Touchable>
      <OutdatedNotice type={type} />
      <GoverningCopyNotice
        type={type}
        actionLabel={t('details')}
        onPress={() => navigation.navigate('Signing', { type })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md },
  details: { flex: 1, gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
