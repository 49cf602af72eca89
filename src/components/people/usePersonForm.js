import { useDispatch, useSelector } from 'react-redux';

import { useSheetForm } from '../../hooks/useSheetForm';
import { getPersonFormValues, personSchema } from '../../lib/beneficiaryForm';
import { saveBeneficiary } from '../../redux/beneficiaryThunks';
import { selectRecord } from '../../redux/recordSelectors';

/** The state of the short person form. `person` is a record, or preset fields without an `id`. */
export function usePersonForm({ person, onSaved, onClose }) {
  const dispatch = useDispatch();
  // Another device can change the fields that this form does not show.
  const storedPerson = useSelector((state) => selectRecord(state, 'beneficiary', person.id));
  return useSheetForm({
    schema: personSchema,
    defaultValues: getPersonFormValues(person),
    onSubmit: async (fields) =>
      onSaved(await dispatch(saveBeneficiary({ ...person, ...storedPerson, ...fields }))),
    onClose,
  });
}
