import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAsyncAction } from './useAsyncAction';

/** The state of a form in a Sheet, which takes `requestClose` and a SheetFormFooter. */
export function useSheetForm({ schema, defaultValues, onSubmit, onClose }) {
  const [saveError, setSaveError] = useState(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    reset,
    setValue,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(schema), defaultValues });
  const [submitForm, isSaving] = useAsyncAction(handleSubmit(onSubmit), setSaveError);

  return {
    control,
    reset,
    setValue,
    isSaving,
    saveError,
    isConfirmingDiscard,
    submitForm: () => submitForm(),
    requestClose: () => (isDirty ? setIsConfirmingDiscard(true) : onClose()),
    cancelDiscard: () => setIsConfirmingDiscard(false),
    confirmDiscard: () => onClose(),
  };
}
