import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getPersonFormValues, personSchema } from '../../lib/beneficiaryForm';
import { saveBeneficiary } from '../../redux/beneficiaryThunks';

/** The state of the short person form. `person` is a record, or preset fields without an `id`. */
export function usePersonForm({ person, onSaved, onClose }) {
  const dispatch = useDispatch();
  const [saveError, setSaveError] = useState(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    setValue,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(personSchema), defaultValues: getPersonFormValues(person) });

  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(async (fields) =>
      onSaved(await dispatch(saveBeneficiary({ ...person, ...fields }))),
    ),
    setSaveError,
  );

  return {
    control,
    setValue,
    isSaving,
    saveError,
    isConfirmingDiscard,
    savePerson: () => submitForm(),
    requestClose: () => (isDirty ? setIsConfirmingDiscard(true) : onClose()),
    cancelDiscard: () => setIsConfirmingDiscard(false),
    confirmDiscard: () => onClose(),
  };
}
