import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { CODE_LENGTH, parseCodeInput } from '../../lib/emailCodeForm';
import { useTheme } from '../../styles/theming';
import { FieldFrame, Text } from '../ui';
import { useFieldStyles } from '../ui/FieldFrame';

/** One input drawn as a cell per digit, so that paste, autofill and screen readers see one field. */
export function CodeField({ ref, label, hint, error, value, onChange, onComplete }) {
  const theme = useTheme();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text) {
    const code = parseCodeInput(text);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <FieldFrame
      ref={ref}
      label={label}
      hint={hint}
      error={error}
      onFocusRequest={() => inputRef.current.focus()}
    >
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.control,
                styles.cell,
                error && fieldStyles.invalid,
                isFocused && index === value.length && fieldStyles.focused,
              ]}
            >
              <Text variant="headline" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={theme.name}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 58,
    paddingHorizontal: 0,
    borderRadius: RADIUS.tile,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
