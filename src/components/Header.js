import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { layout } from '../styles/layout';
import { IconButton, Text } from './ui';

function HeaderRow({ leading, titleVariant, title, subtitle, trailing }) {
  return (
    <View style={[layout.row, styles.header]}>
      {leading}
      <View style={layout.fill}>
        <Text role="heading" variant={titleVariant} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

/** The large header of a tab: `title`, `subtitle` and a `trailing` element. */
export function TabHeader(props) {
  return <HeaderRow titleVariant="display" {...props} />;
}

/** The header of a pushed screen. `isDismissible` shows a close button instead of a back arrow. */
export function StackHeader({ isDismissible, onBack, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={isDismissible ? 'close' : 'chevron-back'}
      label={isDismissible ? t('close') : t('goBack')}
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
  return <HeaderRow titleVariant="heading" leading={backButton} {...props} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
