import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../styles/theming';

/** Fills its parent, which needs `overflow: 'hidden'`, with the theme gradient `name`. */
export function GradientFill({ name }) {
  const { gradients } = useTheme();
  return <LinearGradient colors={gradients[name]} style={StyleSheet.absoluteFill} />;
}
