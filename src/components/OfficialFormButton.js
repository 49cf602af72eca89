import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { Button } from './ui';

/** Opens the state's own wording at `url` in the browser. Other props go to Button. */
export function OfficialFormButton({ url, ...props }) {
  const { t } = useTranslation('documents');
  const [openForm] = useAsyncAction(() => Linking.openURL(url));
  return (
    <Button
      role="link"
      isCompact
      label={t('openOfficialForm')}
      trailingIcon="open-outline"
      onPress={openForm}
      {...props}
    />
  );
}
