import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../components/ui';
import {
  buildFormSchema,
  createWizardContext,
  getAnswerChanges,
  getFormValues,
} from '../../documents/questions';
import { saveAnswers } from '../../redux/documentThunks';

// Each save writes and uploads the whole document record, so keystrokes are batched.
const AUTOSAVE_DELAY_MS = 400;

/**
 * Returns a context with the current people and assets but the answers with which the step opened.
 * Options and presets must not change in response to the step's own saves.
 */
function useStepContext({ type, plan, currentDate }) {
  const [documents] = useState(plan.documents);
  const { profile, beneficiaries, assets, signedCopies } = plan;
  return useMemo(() => {
    const stepPlan = { profile, beneficiaries, assets, documents, signedCopies };
    return createWizardContext(type, stepPlan, currentDate);
  }, [type, profile, beneficiaries, assets, documents, signedCopies, currentDate]);
}

/** The form of `step`. It saves shortly after each change, and never before the first. */
export function useStepForm(step, wizardContext) {
  const dispatch = useDispatch();
  const context = useStepContext(wizardContext);
  const [savedValues, setSavedValues] = useState(() => getFormValues(step, context));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit, trigger, formState } = useForm({
    defaultValues: savedValues,
    resolver: (formValues, ...options) =>
      zodResolver(buildFormSchema(step, context, formValues))(formValues, ...options),
  });
  const values = useWatch({ control });
  const hasUnsavedInput = !isEqual(values, savedValues);
  const getAnswers = () => getAnswerChanges(step, context, values);

  /** Resolves to whether the input is stored. */
  async function saveInput() {
    try {
      await dispatch(saveAnswers(context.type, { answers: getAnswers() }));
      setSavedValues(values);
      setHasSaveFailed(false);
      return true;
    } catch (error) {
      setHasSaveFailed(true);
      showErrorToast(error);
      return false;
    }
  }

  const handleAutosave = useEffectEvent(saveInput);
  useEffect(() => {
    if (!hasUnsavedInput) return undefined;
    const timer = setTimeout(() => handleAutosave(), AUTOSAVE_DELAY_MS);
    // Timers stop in the background, where the system may end the app.
    const subscription = AppState.addEventListener('change', () => handleAutosave());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [hasUnsavedInput, values]);

  // Adding or editing a person can resolve an error without changing a form value.
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted) trigger();
  }, [context.plan.beneficiaries, isSubmitted, trigger]);

  const pendingStatus = hasSaveFailed ? 'failed' : 'saving';
  return {
    context,
    control,
    values,
    saveStatus: hasUnsavedInput ? pendingStatus : 'saved',
    getAnswers,
    handleSubmit,
    saveInput,
  };
}
