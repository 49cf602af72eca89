import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../locales/i18n';
import { layout } from '../styles/layout';
import { Button, FieldError, Text } from './ui';

/** Save, or the discard question: a dialog cannot be presented over a sheet on iOS. */
export function SheetFormFooter({ form, saveLabel }) {
  const { t } = useTranslation();
  useAnnouncement(form.isConfirmingDiscard ? t('discard.title') : null);

  if (form.isConfirmingDiscard) {
    return (
      <>
        <Text variant="title" style={layout.centerText}>
          {t('discard.title')}
        </Text>
        <View style={layout.wrap}>
          <Button
            variant="outlined"
            label={t('discard.cancel')}
            onPress={form.cancelDiscard}
            style={layout.half}
          />
          <Button
            variant="danger"
            label={t('discard.confirm')}
            onPress={form.confirmDiscard}
            style={layout.half}
          />
        </View>
      </>
    );
  }
  return (
    <>
      <FieldError error={form.saveError && getErrorMessage(form.saveError)} />
      <Button label={saveLabel ?? t('save')} isLoading={form.isSaving} onPress={form.submitForm} />
    </>
  );
}
