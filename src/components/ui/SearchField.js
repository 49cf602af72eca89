import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ value, onChange, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      variant="plain"
      label={t('clearSearch')}
      onPress={() => onChange('')}
      style={styles.clearButton}
    />
  );

  return (
    <TextField
      label={t('search')}
      isLabelHidden
      placeholder={t('search')}
      value={value}
      onChange={onChange}
      leading={<Icon name="search" color="secondaryText" />}
      trailing={value ? clearButton : null}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
});
