import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { parsePercentInput } from '../../lib/allocations';
import { layout } from '../../styles/layout';
import { PersonAvatar } from '../PersonAvatar';
import { FieldError, IconButton, Text, TextField } from '../ui';

const PERCENT_FIELD_WIDTH = 104;
// On a narrower phone the avatar would leave no room for the name beside the field.
const MIN_WINDOW_WIDTH_FOR_AVATAR = 350;

/** Memoized, so that a keystroke renders one row of up to 100. Both handlers take `person.id`. */
export const ShareRow = memo(function ShareRow({
  ref,
  person,
  percent,
  error,
  onChange,
  onRemove,
}) {
  const { t } = useTranslation('people');
  const { fontScale, width } = useWindowDimensions();
  const fieldStyle = {
    width: PERCENT_FIELD_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
  };

  return (
    <View style={styles.container}>
      <View style={layout.wrap}>
        <View style={styles.person}>
          {width >= MIN_WINDOW_WIDTH_FOR_AVATAR && <PersonAvatar beneficiary={person} isSmall />}
          <View style={layout.fill}>
            <Text variant="title" numberOfLines={3}>
              {person.fullName}
            </Text>
            <Text variant="secondary">{t(`common:relationship.${person.relationship}`)}</Text>
          </View>
        </View>
        <View style={styles.controls}>
          <TextField
            ref={ref}
            label={t('shares.percentLabel', { name: person.fullName })}
            isLabelHidden
            isInvalid={Boolean(error)}
            value={percent}
            onChange={(text) => onChange(person.id, text)}
            onBlur={() => onChange(person.id, parsePercentInput(percent).value ?? percent)}
            trailing={<Text variant="secondary">%</Text>}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            style={fieldStyle}
            inputStyle={styles.input}
          />
          <IconButton
            icon="close"
            variant="plain"
            label={t('shares.remove', { name: person.fullName })}
            onPress={() => onRemove(person.id)}
          />
        </View>
      </View>
      <FieldError error={error} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  // The controls wrap below the person once the person would be narrower than this basis.
  person: { flexDirection: 'row', alignItems: 'center', gap: 10, flexGrow: 1, flexBasis: 108 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -SPACING.md,
  },
  input: { textAlign: 'right', fontWeight: '700' },
});
