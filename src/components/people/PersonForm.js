import { useWatch } from 'react-hook-form';

import { isChildOrStepchild } from '../../lib/beneficiaryForm';
import {
  DeceasedField,
  FullNameField,
  PersonBirthDateField,
  RelationshipField,
} from './PersonFields';

/** The content of a sheet for `form`, from usePersonForm. */
export function PersonForm({ form, isRelationshipPreset, canMarkDeceased }) {
  const { control } = form;
  const relationship = useWatch({ control, name: 'relationship' });
  const isChild = isChildOrStepchild({ relationship });
  const isNameOnlyField = isRelationshipPreset && !isChild;

  return (
    <>
      <FullNameField
        control={control}
        relationship={relationship}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={isNameOnlyField ? form.submitForm : undefined}
      />
      {!isRelationshipPreset && <RelationshipField control={control} />}
      {isChild && <PersonBirthDateField control={control} relationship={relationship} />}
      {isChild && canMarkDeceased && <DeceasedField control={control} />}
    </>
  );
}
