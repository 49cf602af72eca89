import { useTranslation } from 'react-i18next';

import { ScreenIntro } from '../../components/ScreenIntro';
import { Button, Notice } from '../../components/ui';
import {
  completeStep,
  createChangePosition,
  getPreviousPosition,
  getStep,
  getStepText,
  listStepFindings,
  listVisibleFields,
} from '../../documents/questions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { Explanation } from './Explanation';
import { FormGuideNotice } from './FormGuideNotice';
import { WizardFrame } from './WizardFrame';
import { QuestionField, QuestionFieldFooter } from './fields/QuestionField';
import { useStepForm } from './useStepForm';
import { useWizardText } from './useWizardText';

function StepFinding({ context, finding }) {
  const formatText = useWizardText(context);
  const title = formatText(finding, 'title');
  const message = formatText(finding, 'message');
  return (
    <Notice tone={finding.isBlocking ? 'danger' : 'warning'} title={title} message={message} />
  );
}

export function QuestionStep({ context, position, onMove }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const formatText = useWizardText(context);
  const step = getStep(context.type, position.stepId);
  const form = useStepForm(step, context);
  const fields = listVisibleFields(step, form.context, form.values);
  const hasUnsavedInput = form.saveStatus !== 'saved';
  const previousPosition = getPreviousPosition(context, position);

  const stepText = getStepText(step, form.context);
  const title = formatText(stepText, 'title');
  const description = formatText(stepText, 'description');
  const relatedStepLabel = step.relatedStepId && formatText(stepText, 'relatedStep');
  useAnnouncement(title);

  const [submitStep] = useAsyncAction(
    form.handleSubmit(
      () => {
        const result = completeStep(context, position, form.getAnswers());
        return onMove(result.position, result.answers);
      },
      () => haptics.playError(),
    ),
  );

  // Unlike Next, this does not accept a suggested answer.
  const [leaveStep] = useAsyncAction((nextPosition) =>
    onMove(nextPosition, hasUnsavedInput ? form.getAnswers() : undefined),
  );

  function openRelatedStep() {
    const stepId = step.relatedStepId;
    leaveStep(position.changeStepId ? createChangePosition(stepId) : { stepId });
  }

  return (
    <WizardFrame
      context={context}
      stepId={step.id}
      saveStatus={form.saveStatus}
      saveInput={form.saveInput}
      onBack={previousPosition && (() => leaveStep(previousPosition))}
      action={{ label: t('next'), onPress: () => submitStep() }}
      footer={fields.map((field) => (
        <QuestionFieldFooter key={field.name} field={field} control={form.control} />
      ))}
    >
      <ScreenIntro title={title} message={description} />
      <Explanation context={context} step={step} />
      {!previousPosition && <FormGuideNotice context={context} />}
      {fields.map((field) => (
        <QuestionField
          key={field.name}
          context={form.context}
          step={step}
          field={field}
          control={form.control}
          hasUnsavedInput={hasUnsavedInput}
        />
      ))}
      {relatedStepLabel && (
        <Button variant="outlined" label={relatedStepLabel} onPress={openRelatedStep} />
      )}
      {listStepFindings(step, context).map((finding, index) => (
        <StepFinding key={index} context={context} finding={finding} />
      ))}
    </WizardFrame>
  );
}
