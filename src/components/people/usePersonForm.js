import { useDispatch } from 'react-redux';

import { useSheetForm } from '../../hooks/useSheetForm';
import { getPersonFormValues, personSchema } from '../../lib/beneficiaryForm';
import { saveBeneficiary } from '../../redux/beneficiaryThunks';

/** The state of the short person form. `person` is a record, or preset fields without an `id`. */
export function usePersonForm({ person, onSaved, onClose }) {
  const dispatch = useDispatch();
  return useSheetForm({
    schema: personSchema,
    defaultValues: getPersonFormValues(person),
    onSubmit: async (fields) => onSaved(await dispatch(saveBeneficiary({ ...person, ...fields }))),
    onClose,
  });
}
