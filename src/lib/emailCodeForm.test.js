import { emailFormSchema, parseCodeInput } from './emailCodeForm';

it.each([
  ['123 456', '123456'],
  ['012345', '012345'],
  ['123-456\n', '123456'],
  ['Your code is 123456. It works for 10 minutes.', '123456'],
  ['12', '12'],
])('parses the code input %j as %s', (text, expected) => {
  expect(parseCodeInput(text)).toBe(expected);
});

it.each([
  [' ', 'emailRequired'],
  ['elena@', 'emailInvalid'],
])('refuses the address %j with %s', (email, expected) => {
  expect(emailFormSchema.safeParse({ email }).error.issues).toMatchObject([{ message: expected }]);
});
