import { formatAmountInput, formatMoney, getCurrencySymbol, parseMoneyInput } from './money';

describe('parseMoneyInput', () => {
  it.each([
    ['$1,250,000', '1250000.00'],
    ['1 250 000', '1250000.00'],
    ['1.250.000,00', '1250000.00'],
    ['1250,5', '1250.50'],
    ['1,250', '1250.00'],
    ['1,250.75', '1250.75'],
    ['0', '0.00'],
    ['', null],
  ])('reads %j as %s', (text, expected) => {
    expect(parseMoneyInput(text)).toEqual({ value: expected });
  });

  it.each([
    ['1.250', 'amountAmbiguous'],
    ['-5', 'amountNegative'],
    ['1250.555', 'tooManyDecimals'],
    ['12,34,56', 'amountInvalid'],
    ['50k', 'amountInvalid'],
    ['.', 'amountInvalid'],
    ['1000000000000', 'amountTooLarge'],
  ])('refuses %j with %s', (text, expected) => {
    expect(parseMoneyInput(text)).toEqual({ errorCode: expected });
  });
});

describe('formatMoney', () => {
  it('omits zero cents', () => {
    expect(formatMoney('520000.00')).toBe('$520,000');
  });

  it('shows other cents in the given currency', () => {
    expect(formatMoney('12.50', 'EUR')).toBe('€12.50');
  });
});

it.each([
  ['$1250000', '1,250,000'],
  ['1250,5', '1,250.50'],
  ['1.250', '1.250'],
  ['', ''],
])('formats the input "%s" as "%s"', (text, expectedText) => {
  expect(formatAmountInput(text)).toBe(expectedText);
});

it.each([
  ['USD', '$'],
  ['CAD', 'CA$'],
  ['CHF', 'CHF'],
])('returns the symbol of %s', (currency, expectedSymbol) => {
  expect(getCurrencySymbol(currency)).toBe(expectedSymbol);
});
