import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AmountField } from '../../components/AmountField';
import { FormField } from '../../components/FormField';
import { FieldFrame, SelectField } from '../../components/ui';
import { CURRENCIES } from '../../constants/currencies';
import { SPACING } from '../../constants/theme';

const AMOUNT_MIN_WIDTH = 140;
const CURRENCY_MIN_WIDTH = 98;

export function ValueFields({ control }) {
  const { t } = useTranslation('assets');
  const { fontScale } = useWindowDimensions();
  const currency = useWatch({ control, name: 'currency' });
  const errorKey = useFormState({ control, name: 'estValue' }).errors.estValue?.message;
  // The server accepts any ISO 4217 code, so a stored currency may be outside the list.
  const currencyOptions = [...new Set([...CURRENCIES, currency])].map((code) => ({
    value: code,
    shortLabel: code,
    label: t(`currencies:${code}`, { defaultValue: code }),
  }));
  const amountStyle = { flexGrow: 8, flexBasis: AMOUNT_MIN_WIDTH * fontScale, flexShrink: 1 };
  const currencyStyle = { flexGrow: 1, flexBasis: CURRENCY_MIN_WIDTH * fontScale };

  return (
    <FieldFrame hint={t('estValueHint')} error={errorKey && t(`validation:${errorKey}`)}>
      <View style={styles.row}>
        <FormField
          control={control}
          name="estValue"
          component={AmountField}
          label={t('estValue')}
          // The outer frame shows the error across both columns.
          error={null}
          isInvalid={Boolean(errorKey)}
          currency={currency}
          style={amountStyle}
        />
        <FormField
          control={control}
          name="currency"
          component={SelectField}
          label={t('currency')}
          options={currencyOptions}
          style={currencyStyle}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
