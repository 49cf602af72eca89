import { createVerifierSchema } from './verifierForm';

function parseVerifier(values, constraints) {
  return createVerifierSchema({
    accountEmail: 'elena@example.com',
    smsAvailable: true,
    otherVerifiers: [{ email: 'ana@example.com', phone: '+12025550142' }],
    ...constraints,
  }).safeParse({ name: 'Carmen Diaz', email: '', phone: '', ...values });
}

it('accepts a phone number alone', () => {
  expect(parseVerifier({ phone: '(202) 555-0199' }).data).toEqual({
    name: 'Carmen Diaz',
    email: null,
    phone: '+12025550199',
  });
});

it('requires an e-mail address when the server cannot send SMS', () => {
  const { error } = parseVerifier({ phone: '(202) 555-0199' }, { smsAvailable: false });

  expect(error.issues).toMatchObject([{ path: ['email'], message: 'emailRequired' }]);
});

it.each([
  [{}, 'email', 'contactRequired'],
  [{ email: 'carmen@' }, 'email', 'emailInvalid'],
  [{ email: ' Elena@Example.com' }, 'email', 'verifierIsPlanner'],
  [{ email: 'ana@example.com' }, 'email', 'verifierDuplicate'],
  [{ phone: '202-555-0142' }, 'phone', 'verifierDuplicate'],
])('rejects %j at %s with %s', (values, fieldName, message) => {
  expect(parseVerifier(values).error.issues).toMatchObject([{ path: [fieldName], message }]);
});
