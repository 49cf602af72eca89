import { containsSecret } from './secrets';

it.each([
  ['a Social Security number', 'My SSN is 123-45-6789.'],
  ['an account number', 'Checking 000123456789'],
  ['a card number', 'Visa 4111 1111 1111 1111'],
  ['a private key', `Key ${'a1'.repeat(32)}`],
  [
    'a recovery phrase',
    'witch collapse practice feed shame open despair creek road again ice least',
  ],
  [
    'a numbered recovery phrase',
    '1. witch 2. collapse 3. practice 4. feed 5. shame 6. open 7. despair 8. creek 9. road 10. again 11. ice 12. least',
  ],
])('detects %s', (_, text) => {
  expect(containsSecret(text)).toBe(true);
});

it.each([
  ['the last four digits of an account', 'Savings ending in 4821'],
  ['phone numbers', 'Call 202-555-0142, (202) 555-0117 or +44 20 7946 0958.'],
  ['a date', 'Prepaid on 2024-05-17'],
  ['a range of years', 'Engrave 1948-2040'],
  ['an address', '14 Orchard Lane, Dayton, OH 45402-1234'],
  [
    'a long sentence',
    'Please scatter my ashes near the lake where we spent every summer with the kids and their friends from town',
  ],
])('accepts %s', (_, text) => {
  expect(containsSecret(text)).toBe(false);
});
