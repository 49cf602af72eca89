import { formatAmountInput, getCurrencySymbol } from '../lib/money';
import { Text, TextField } from './ui';

/** A TextField for money. The text stays as typed until blur. */
export function AmountField({ currency, onBlur, ...props }) {
  function handleBlur() {
    props.onChange(formatAmountInput(props.value));
    onBlur?.();
  }

  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      leading={<Text color="secondaryText">{getCurrencySymbol(currency)}</Text>}
      onBlur={handleBlur}
      {...props}
    />
  );
}
