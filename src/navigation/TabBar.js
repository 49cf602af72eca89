import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../components/ui';
import { SPACING } from '../constants/theme';
import { layout } from '../styles/layout';
import { createThemedStyles } from '../styles/theming';

const TAB_ICONS = {
  Home: 'home',
  Assets: 'wallet',
  Beneficiaries: 'people',
  Documents: 'document-text',
  Settings: 'settings',
};

function TabButton({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'secondaryText';
  const icon = isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`;
  const label = t(`tabs.${name}`);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[layout.center, styles.tab]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text color={color} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The default tab bar gives tabs equal widths, which truncates "Beneficiaries" at 320 points. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const insetStyle = { paddingBottom: Math.max(insets.bottom, SPACING.sm) };

  function openTab(key, name) {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, insetStyle]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name}
            isSelected={state.index === index}
            onPress={() => openTab(key, name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, minWidth: 52, gap: 2 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
}));
