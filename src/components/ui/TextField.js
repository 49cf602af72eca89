import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../styles/theming';
import { FieldFrame, useFieldStyles } from './FieldFrame';

const NEXT_FIELD_PROPS = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** Other props go to TextInput. `returnKeyType="next"` moves the focus to the next input. */
export function TextField({
  ref,
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid = Boolean(error),
  leading,
  trailing,
  onChange,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const theme = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      ref={ref}
      label={isLabelHidden ? null : label}
      hint={hint}
      error={error}
      onFocusRequest={() => inputRef.current.focus()}
      style={style}
    >
      <View
        style={[
          fieldStyles.control,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.placeholder}
          keyboardAppearance={theme.name}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...(inputProps.returnKeyType === 'next' && NEXT_FIELD_PROPS)}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    // The control's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
