import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { filterByQuery } from '../../lib/search';
import { layout } from '../../styles/layout';
import { FieldFrame } from './FieldFrame';
import { PickerControl } from './PickerControl';
import { SearchField } from './SearchField';
import { SelectionMark } from './SelectionMark';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

function OptionSheet({ title, options, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = filterByQuery(options, query, (option) => option.label);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isTall
      header={<SearchField value={query} onChange={setQuery} />}
    >
      <View role="radiogroup" aria-label={title}>
        {matchingOptions.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onSelect(option.value)}
            style={[layout.row, styles.option]}
          >
            <Text style={layout.fill}>{option.label}</Text>
            <SelectionMark isSelected={option.value === value} />
          </Touchable>
        ))}
      </View>
      {matchingOptions.length === 0 && (
        <Text color="secondaryText" style={layout.centerText}>
          {t('noMatch', { query })}
        </Text>
      )}
    </Sheet>
  );
}

/** Chooses one of many `options`, `[{value, label}]`, in a searchable sheet. */
export function SelectField({
  ref,
  label,
  hint,
  error,
  placeholder,
  options,
  value,
  onChange,
  style,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function handleSelect(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={error} style={style}>
      <PickerControl
        label={label}
        valueText={selectedOption?.shortLabel ?? selectedOption?.label}
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
