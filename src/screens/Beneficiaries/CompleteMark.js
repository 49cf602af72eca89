import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/ui';

/** Marks a beneficiary whose required details are saved. */
export function CompleteMark({ size, ...props }) {
  const { t } = useTranslation('beneficiaries');
  return (
    <View role="img" aria-label={t('complete')} {...props}>
      <Icon name="checkmark-circle" size={size} color="success" />
    </View>
  );
}
