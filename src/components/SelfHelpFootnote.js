import { useTranslation } from 'react-i18next';

import { layout } from '../styles/layout';
import { Text } from './ui';

export function SelfHelpFootnote() {
  const { t } = useTranslation('documents');
  return (
    <Text variant="secondary" style={[layout.centerText, layout.gutter]}>
      {t('selfHelp')}
    </Text>
  );
}
