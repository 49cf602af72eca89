import { buildBeneficiary } from '../../test/builders';
import {
  beneficiarySchema,
  getBeneficiaryFormValues,
  normalizeBeneficiary,
} from './beneficiaryForm';

function parseForm(values) {
  return beneficiarySchema.safeParse({
    ...getBeneficiaryFormValues(buildBeneficiary()),
    ...values,
  });
}

function listMessages(values) {
  return parseForm(values).error?.issues.map((issue) => issue.message) ?? [];
}

describe('beneficiarySchema', () => {
  it.each([
    ['(202) 555-0142', '+12025550142'],
    ['202.555.0142', '+12025550142'],
    ['+44 20 7946 0958', '+442079460958'],
  ])('accepts the phone %s without an e-mail', (phone, expectedPhone) => {
    expect(parseForm({ email: '', phone }).data.phone).toBe(expectedPhone);
  });

  it('trims and lowercases the e-mail', () => {
    expect(parseForm({ email: ' Elena@Example.COM ' }).data.email).toBe('elena@example.com');
  });

  it('reports every missing field at once', () => {
    expect(listMessages({ fullName: ' ', relationship: 'stepchild', email: '' })).toEqual([
      'nameRequired',
      'dobRequired',
      'contactRequired',
    ]);
  });

  it('reports an invalid phone without also asking for a contact', () => {
    expect(listMessages({ email: '', phone: '555' })).toEqual(['phoneInvalid']);
  });

  it('requires no contact or date of birth for a child who has died', () => {
    expect(listMessages({ relationship: 'child', isDeceased: true, email: '' })).toEqual([]);
  });
});

describe('normalizeBeneficiary', () => {
  it.each([
    ['has died', { isDeceased: true }],
    ['has no contact details', { email: null }],
  ])('turns off notifiable for a person who %s', (description, fields) => {
    expect(normalizeBeneficiary(buildBeneficiary(fields)).notifiable).toBe(false);
  });

  it('clears the date of birth and isDeceased of a charity', () => {
    const fields = { relationship: 'charity', dob: '1990-01-01', isDeceased: true };

    expect(normalizeBeneficiary(buildBeneficiary(fields))).toMatchObject({
      dob: null,
      isDeceased: false,
    });
  });
});
