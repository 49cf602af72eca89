import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../components/FormField';
import { EmailField, PhoneField } from '../../components/people/PersonFields';
import { Card, SwitchRow, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { canBeNotified, isChildOrStepchild } from '../../lib/beneficiaryForm';
import { layout } from '../../styles/layout';

export function ContactCard({ control }) {
  const { t } = useTranslation('beneficiaries');
  const values = useWatch({ control });
  const isNotifiableAllowed = canBeNotified(values);

  return (
    <Card style={layout.stack}>
      <View>
        <Text role="heading" variant="heading">
          {t('contact.title')}
        </Text>
        <Text variant="secondary">
          {isChildOrStepchild(values) ? t('contact.childHint') : t('contact.hint')}
        </Text>
      </View>
      <EmailField control={control} />
      <PhoneField control={control} />
      <FormField
        control={control}
        name="notifiable"
        component={SwitchRow}
        label={t('contact.notifiable')}
        hint={isNotifiableAllowed ? t('contact.notifiableHint') : undefined}
        value={values.notifiable && isNotifiableAllowed}
        disabled={!isNotifiableAllowed}
      />
      {!isNotifiableAllowed && (
        <Text variant="secondary" style={styles.disabledHint}>
          {values.isDeceased ? t('contact.deceasedHint') : t('contact.missingContactHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The reason is outside the switch, because a disabled control's text is dimmed.
  disabledHint: { marginTop: -SPACING.xl },
});
