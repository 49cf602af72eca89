import { formatEstimate, formatRoundedEstimate } from './estimates';

it('rounds an estimate to whole currency units', () => {
  expect(formatEstimate({ value: '14880.60', currency: 'EUR' })).toBe('€14,881');
});

it.each([
  ['592592592.60', '$593,000,000'],
  ['434240.00', '$434,000'],
  ['18500.00', '$18,500'],
  ['12.70', '$13'],
])('rounds value=%s to three significant digits, as %s', (value, expectedText) => {
  expect(formatRoundedEstimate({ value, currency: 'USD' })).toBe(expectedText);
});
