import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, SelectField } from '../../components/ui';
import { getFirstName } from '../../lib/names';

const MAX_CHIP_COUNT = 6;

/** Chooses which of `people` dies first. An empty `value` means nobody. */
export function ScenarioField({ people, value, onChange }) {
  const { t } = useTranslation('distribution');
  const firstNames = people.map(({ fullName }) => getFirstName(fullName));
  const canUseChips = people.length < MAX_CHIP_COUNT && new Set(firstNames).size === people.length;
  const Field = canUseChips ? ChipGroup : SelectField;
  const personOptions = people.map(({ id, fullName }, index) => ({
    value: id,
    label: canUseChips ? firstNames[index] : fullName,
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
