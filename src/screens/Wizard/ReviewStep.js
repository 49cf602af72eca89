import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FindingNotice } from '../../components/FindingNotice';
import { ScreenIntro } from '../../components/ScreenIntro';
import { SelfHelpFootnote } from '../../components/SelfHelpFootnote';
import { Button, FieldError } from '../../components/ui';
import { createChangePosition, getPreviousPosition, listFindings } from '../../documents/questions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../locales/i18n';
import { generateDocument, saveAnswers } from '../../redux/documentThunks';
import { FormGuideNotice } from './FormGuideNotice';
import { OutcomeList } from './OutcomeList';
import { WizardFrame } from './WizardFrame';

export function ReviewStep({ context, position, onMove }) {
  const { type, offer } = context;
  const { t } = useTranslation('wizard');
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [generationError, setGenerationError] = useState(null);
  const findings = listFindings(context);
  const draftCount = findings.filter(({ code }) => code === 'answer_unfinished').length;
  const blockingCount = findings.filter((finding) => finding.isBlocking).length;
  useAnnouncement(t('review.title'));

  const [createDocument, isGenerating] = useAsyncAction(async () => {
    setGenerationError(null);
    await dispatch(generateDocument(type));
    haptics.playSuccess();
    // popTo replaces the wizard when no Preview is below it.
    if (navigation.isFocused()) navigation.popTo('Preview', { type });
  }, setGenerationError);

  const [discardDrafts] = useAsyncAction(() =>
    dispatch(saveAnswers(type, { answers: { drafts: undefined } })),
  );

  const [leaveReview] = useAsyncAction(async (nextPosition) => {
    if (!isGenerating) await onMove(nextPosition);
  });
  const changeStep = (stepId) => leaveReview(createChangePosition(stepId));

  function getActionLabel() {
    if (isGenerating) return t('review.creating');
    if (generationError) return t('common:retry');
    return offer.kind === 'document' ? t(`review.create.${type}`) : t('review.createGuide');
  }

  function getFooterError() {
    if (blockingCount > 0) return t('review.blocked', { count: blockingCount });
    return generationError && getErrorMessage(generationError);
  }

  const notices = findings.map((finding, index) => (
    <FindingNotice key={index} finding={finding} type={type} onFixStep={changeStep} />
  ));

  return (
    <WizardFrame
      context={context}
      stepId={position.stepId}
      onBack={() => leaveReview(getPreviousPosition(context, position))}
      footer={<FieldError error={getFooterError()} />}
      action={{
        label: getActionLabel(),
        isLoading: isGenerating,
        disabled: blockingCount > 0,
        onPress: createDocument,
      }}
    >
      <ScreenIntro title={t('review.title')} />
      {notices.slice(0, draftCount)}
      {draftCount > 0 && (
        <Button
          variant="outlined"
          isCompact
          icon="arrow-undo"
          label={t('review.discardDrafts', { count: draftCount })}
          onPress={discardDrafts}
        />
      )}
      {notices.slice(draftCount)}
      <FormGuideNotice context={context} />
      <OutcomeList context={context} onChangeStep={changeStep} />
      <SelfHelpFootnote />
    </WizardFrame>
  );
}
