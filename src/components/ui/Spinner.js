import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../styles/theming';

export function Spinner({ color = 'accent', ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-label={t('loading')} {...props} />;
}
