import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPickerSheet } from '../../../components/people';
import { Button } from '../../../components/ui';
import { NO_PERSON } from '../../../documents/questions';
import { RadioGroup } from './OptionControls';

// Any further candidates are in the searchable sheet.
const MAX_CARD_COUNT = 6;

export function PersonControl(props) {
  const { context, step, field, value, onChange } = props;
  const { t } = useTranslation('wizard');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedId, setPickedId] = useState(value);

  const options = field.listOptions(context);
  const cards = options.slice(0, MAX_CARD_COUNT);
  const pickedPerson = context.peopleById.get(pickedId);
  if (pickedPerson && !cards.some((option) => option.value === pickedId)) {
    cards.push({ value: pickedId, person: pickedPerson });
  }
  const pickerIds = new Set(options.slice(MAX_CARD_COUNT).map((option) => option.value));
  const noPersonOption = {
    value: NO_PERSON,
    icon: 'remove-circle',
    textKey: `${step.textKey}.none`,
  };

  function pickPerson(id) {
    setIsPickerOpen(false);
    setPickedId(id);
    onChange(id);
  }

  return (
    <>
      <RadioGroup {...props} options={field.isOptional ? [...cards, noPersonOption] : cards} />
      <Button
        variant="dashed"
        icon="add"
        label={cards.length > 0 ? t('someoneElse') : t('addSomeone')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PersonPickerSheet
          title={t('choosePerson')}
          excludedIds={[...context.peopleById.keys()].filter((id) => !pickerIds.has(id))}
          onSelect={pickPerson}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
