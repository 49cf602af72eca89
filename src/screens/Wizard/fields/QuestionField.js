import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ShareTotal } from '../../../components/people';
import { FieldError } from '../../../components/ui';
import { filterFieldValue } from '../../../documents/questions';
import { BequestsControl } from './BequestsControl';
import { CashGiftsControl } from './CashGiftsControl';
import { FamilyControl } from './FamilyControl';
import { AmountControl, DateControl, SharesControl, TextControl } from './InputControls';
import { ChecklistControl, ChoiceControl } from './OptionControls';
import { PersonControl } from './PersonControl';

// These connect to the form themselves.
const INPUT_CONTROLS = {
  amount: AmountControl,
  date: DateControl,
  shares: SharesControl,
  text: TextControl,
};

const LIST_CONTROLS = {
  bequests: BequestsControl,
  cashGifts: CashGiftsControl,
  checklist: ChecklistControl,
  choice: ChoiceControl,
  family: FamilyControl,
  person: PersonControl,
};

function ListField({ context, step, field, control }) {
  const Control = LIST_CONTROLS[field.kind];
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: field.name });

  return (
    <Control
      ref={ref}
      context={context}
      step={step}
      field={field}
      value={filterFieldValue(field, context, value)}
      error={error}
      onChange={onChange}
    />
  );
}

/** Renders the control for a `field` of `step`. */
export function QuestionField(props) {
  const Field = INPUT_CONTROLS[props.field.kind] ?? ListField;
  return <Field {...props} />;
}

/** What a field pins above the buttons, because a list of cards can be longer than the screen. */
export function QuestionFieldFooter({ field: { kind, name }, control }) {
  const { t } = useTranslation('validation');
  const { errors } = useFormState({ control, name });
  if (kind === 'shares') return <ShareTotal control={control} name={name} />;
  const errorKey = kind in LIST_CONTROLS && errors[name]?.message;
  return errorKey ? <FieldError error={t(errorKey)} /> : null;
}
