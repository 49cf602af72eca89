import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createWizardContext, getInitialPosition, REVIEW_STEP_ID } from '../../documents/questions';
import { selectCurrentDate } from '../../redux/deviceSlice';
import { selectIsDocumentLocked } from '../../redux/documentSelectors';
import { saveAnswers } from '../../redux/documentThunks';
import { selectPlan } from '../../redux/recordSelectors';
import { LockedReview } from './LockedReview';
import { QuestionStep } from './QuestionStep';
import { ReviewStep } from './ReviewStep';
import { UnavailableDocument } from './UnavailableDocument';

function Wizard({ context, requestedStepId }) {
  const dispatch = useDispatch();
  const [position, setPosition] = useState(() => getInitialPosition(context, requestedStepId));

  async function moveToPosition(nextPosition, answers) {
    await dispatch(saveAnswers(context.type, { answers, currentStepId: nextPosition.stepId }));
    setPosition(nextPosition);
  }

  const Step = position.stepId === REVIEW_STEP_ID ? ReviewStep : QuestionStep;
  return (
    <Step key={position.stepId} context={context} position={position} onMove={moveToPosition} />
  );
}

export function WizardScreen({ route }) {
  const { type, stepId } = route.params;
  const plan = useSelector(selectPlan);
  const currentDate = useSelector(selectCurrentDate);
  const isLocked = useSelector((state) => selectIsDocumentLocked(state, type));
  const context = useMemo(
    () => createWizardContext(type, plan, currentDate),
    [type, plan, currentDate],
  );

  if (context.offer.kind === 'unavailable') return <UnavailableDocument type={type} />;
  if (isLocked) return <LockedReview context={context} />;
  return <Wizard key={`${type}:${stepId}`} context={context} requestedStepId={stepId} />;
}
