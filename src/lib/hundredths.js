// Percentages and money are decimal strings in records ("33.34") and integers in arithmetic (3334).

export function parseHundredths(decimal) {
  const [integerDigits, fractionDigits = ''] = decimal.split('.');
  return Number(integerDigits + fractionDigits.padEnd(2, '0'));
}

export function formatHundredths(hundredths) {
  const digits = String(hundredths).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumHundredths(decimals) {
  return decimals.reduce((total, decimal) => total + parseHundredths(decimal), 0);
}
