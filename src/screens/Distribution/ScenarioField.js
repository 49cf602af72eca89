import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, SelectField } from '../../components/ui';
import { indexDistinctNames } from '../../lib/names';

const MAX_CHIP_COUNT = 6;

/** Chooses which of `people` dies first. An empty `value` means nobody. */
export function ScenarioField({ people, value, onChange }) {
  const { t } = useTranslation('distribution');
  const Field = people.length < MAX_CHIP_COUNT ? ChipGroup : SelectField;
  const personOptions = [...indexDistinctNames(people)].map(([id, label]) => ({
    value: id,
    label,
  }));
  const selectedOption = personOptions.find((option) => option.value === value);

  return (
    <Card>
      <Field
        label={
          selectedOption
            ? t('scenario.selected', { name: selectedOption.label })
            : t('scenario.label')
        }
        options={[{ value: '', label: t('scenario.nobody') }, ...personOptions]}
        value={value}
        isSingleRow
        onChange={onChange}
      />
    </Card>
  );
}
