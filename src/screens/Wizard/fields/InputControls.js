import { AmountField } from '../../../components/AmountField';
import { FormField } from '../../../components/FormField';
import { SharesEditor } from '../../../components/people';
import { Card, DateField, TextField } from '../../../components/ui';
import { useWizardText } from '../useWizardText';

/** Returns `{[name]: text}` for the texts of `field` that `names` lists. */
function useFieldTexts({ context, step, field }, names) {
  const formatText = useWizardText(context);
  return Object.fromEntries(names.map((name) => [name, formatText(step, `${field.name}.${name}`)]));
}

function InputCard({ question: { control, field }, ...props }) {
  return (
    <Card>
      <FormField control={control} name={field.name} {...props} />
    </Card>
  );
}

export function TextControl(question) {
  const texts = useFieldTexts(question, ['label', 'placeholder', 'hint']);
  return <InputCard question={question} component={TextField} multiline {...texts} />;
}

export function AmountControl(question) {
  const texts = useFieldTexts(question, ['label']);
  return <InputCard question={question} component={AmountField} currency="USD" {...texts} />;
}

export function DateControl(question) {
  const texts = useFieldTexts(question, ['label']);
  const { currentDate } = question.context;
  return (
    <InputCard
      question={question}
      component={DateField}
      initialDate={currentDate}
      minDate={currentDate}
      {...texts}
    />
  );
}

export function SharesControl(question) {
  const texts = useFieldTexts(question, ['title', 'emptyMessage']);
  return (
    <Card>
      <SharesEditor control={question.control} name={question.field.name} {...texts} />
    </Card>
  );
}
