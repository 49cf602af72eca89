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
  const hasMatch = matchingOptions.length > 0;
  const visibleOptions = hasMatch ? matchingOptions : options.filter((option) => option.isFallback);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isTall
      header={<SearchField value={query} onChange={setQuery} />}
    >
      {!hasMatch && (
        <Text color="secondaryText" style={layout.centerText}>
          {t('noMatch', { query })}
        </Text>
      )}
      <View role="radiogroup" aria-label={title}>
        {visibleOptions.map((option) => (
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
    </Sheet>
  );
}

/**
 * Chooses one of many `options`, `[{value, label, shortLabel?, isFallback?}]`, in a searchable
 * sheet. A fallback option is also listed when the search has no match.
 */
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
