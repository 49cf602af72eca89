import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Badge, Button } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/theme';
import { getStep, getStepProgress } from '../../documents/questions';
import { layout } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theming';
import { useWizardExit } from './useWizardExit';
import { useWizardText } from './useWizardText';

const SAVE_STATUS_TONES = { saved: 'success', saving: 'neutral', failed: 'danger' };

// The header's subtitle gives screen readers the same information.
function StepBar({ stepNumber, stepCount }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stepBar}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index >= stepNumber && styles.upcomingSegment]} />
      ))}
    </View>
  );
}

/** The header, progress and buttons of a step. `action` holds the props of its filled button. */
export function WizardFrame({
  context,
  stepId,
  saveStatus = 'saved',
  saveInput,
  onBack,
  action,
  footer,
  children,
}) {
  const { t } = useTranslation('wizard');
  const styles = useStyles();
  const formatText = useWizardText(context);
  const closeWizard = useWizardExit({
    onBack,
    saveInput: saveStatus === 'saved' ? undefined : saveInput,
  });
  const progress = getStepProgress(context, stepId);
  const topic = formatText(getStep(context.type, stepId), 'topic');
  const hasInput = Boolean(context.document) || saveStatus !== 'saved';

  const header = (
    <>
      <StackHeader
        isDismissible
        onBack={closeWizard}
        title={t(`title.${context.type}`)}
        subtitle={t('progress', { ...progress, topic })}
        trailing={
          hasInput && (
            <Badge tone={SAVE_STATUS_TONES[saveStatus]} label={t(`saveStatus.${saveStatus}`)} />
          )
        }
      />
      <StepBar {...progress} />
    </>
  );
  const buttons = (
    <>
      {footer}
      <View style={layout.row}>
        {onBack && (
          <Button
            variant="outlined"
            label={t('common:back')}
            onPress={() => onBack()}
            style={styles.backButton}
          />
        )}
        <Button {...action} style={layout.fill} />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={buttons}>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepBar: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  upcomingSegment: { opacity: 0.18 },
  backButton: { minWidth: '28%', alignSelf: 'stretch' },
}));
