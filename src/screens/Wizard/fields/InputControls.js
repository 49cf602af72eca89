import { useRef } from 'react';

import { AmountField } from '../../../components/AmountField';
import { FormField } from '../../../components/FormField';
import { SharesEditor } from '../../../components/people';
import { Card, DateField, TextField, useScrollToView } from '../../../components/ui';
import { useWizardText } from '../useWizardText';

/** Returns `{[name]: text}` for the texts of `field` that `names` lists. */
function useFieldTexts({ context, step, field }, names) {
  const formatText = useWizardText(context);
  return Object.fromEntries(names.map((name) => [name, formatText(step, `${field.name}.${name}`)]));
}

/** A card below a list of answers can be off screen. `shouldScroll` scrolls to it on mount. */
function FieldCard({ shouldScroll, children }) {
  const cardRef = useRef(null);
  const shouldScrollRef = useRef(shouldScroll);
  const scrollToView = useScrollToView();

  function handleLayout() {
    if (shouldScrollRef.current) scrollToView(cardRef.current);
    shouldScrollRef.current = false;
  }

  return (
    <Card ref={cardRef} onLayout={handleLayout}>
      {children}
    </Card>
  );
}

function InputCard({ question, ...props }) {
  return (
    <FieldCard shouldScroll={question.hasUnsavedInput}>
      <FormField control={question.control} name={question.field.name} {...props} />
    </FieldCard>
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
    <FieldCard shouldScroll>
      <SharesEditor control={question.control} name={question.field.name} {...texts} />
    </FieldCard>
  );
}
