import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Icon, showToast, Text, Touchable } from '../../components/ui';
import { MAX_PINNED_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { REVIEW_STEP_ID } from '../../documents/questions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenWizard } from '../../hooks/useOpenWizard';
import { formatCalendarDate } from '../../lib/dates';
import { buildFileName } from '../../lib/fileNames';
import { PDF_MIME_TYPE } from '../../redux/documentThunks';
import { printFile, saveFile, shareFile } from '../../redux/fileThunks';
import { selectProfile } from '../../redux/recordSelectors';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { getOfficialFormUrl } from './documentVersion';

const FILE_ACTIONS = [
  { name: 'download', icon: 'download-outline', createThunk: saveFile },
  { name: 'share', icon: 'share-outline', createThunk: shareFile },
  { name: 'print', icon: 'print-outline', createThunk: printFile },
];

// In points at normal text size. Below it, a label does not fit in a quarter of the row.
const MIN_SCALED_WIDTH_FOR_ONE_ROW = 350;

function ActionButton({ icon, label, ...props }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isHalfWidth =
    width / Math.min(fontScale, MAX_PINNED_FONT_SCALE) < MIN_SCALED_WIDTH_FOR_ONE_ROW;
  return (
    <Touchable
      aria-label={label}
      style={[styles.action, isHalfWidth && styles.halfWidth]}
      {...props}
    >
      <Icon name={icon} size={22} color="accent" />
      <Text
        variant="badge"
        color="accent"

        numberOfLines={1}
        adjustsFontSizeToFit
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function useFileName(version) {
  const { t } = useTranslation('documents');
  const { legalName } = useSelector(selectProfile);
  const { type, generatedAt, signedCopy } = version;
  const title = t(`common:documentType.${type}`);
  const parts = [
    getOfficialFormUrl(version) ? t('fileName.formGuide', { title }) : title,
    legalName,
  ];
  if (signedCopy) parts.push(t('fileName.signed', { date: signedCopy.signedOn }));
  if (generatedAt) parts.push(formatCalendarDate(Date.parse(generatedAt)));
  return buildFileName(parts, 'pdf');
}

/** The file actions are disabled until `pdf` has loaded. A signed copy has no answers to edit. */
export function PreviewActions({ version, pdf }) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const dispatch = useDispatch();
  const openWizard = useOpenWizard();
  const fileName = useFileName(version);

  // One guard for all three, because Android refuses a second system dialog.
  const [runFileAction] = useAsyncAction(async ({ name, createThunk }) => {
    try {
      const file = { fileName, mimeType: PDF_MIME_TYPE, bytes: pdf.bytes };
      const result = await dispatch(createThunk(file));
      if (result === 'saved') showToast(t('preview.saved'));
    } catch {
      showToast(t(`preview.failure.${name}`), 'error');
    }
  });

  return (
    <View style={styles.actions}>
      {!version.signedCopy && (
        <ActionButton
          icon="pencil"
          label={t('preview.editAnswers')}
          onPress={() => openWizard(version.type, REVIEW_STEP_ID)}
        />
      )}
      {FILE_ACTIONS.map((action) => (
        <ActionButton
          key={action.name}
          icon={action.icon}
          label={t(`preview.action.${action.name}`)}
          disabled={!pdf}
          onPress={() => runFileAction(action)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  halfWidth: { flexBasis: '40%', flexDirection: 'row', gap: SPACING.xs },
}));
