import { formatPhone, parseEmailInput, parsePhoneInput } from './contacts';

describe('parseEmailInput', () => {
  it('trims and lowercases an address', () => {
    expect(parseEmailInput(' Elena@Example.COM ')).toEqual({ value: 'elena@example.com' });
  });

  it('refuses an address without a domain', () => {
    expect(parseEmailInput('elena@')).toEqual({ errorCode: 'emailInvalid' });
  });
});

describe('parsePhoneInput', () => {
  it.each([
    ['(202) 555-0142', '+12025550142'],
    ['202.555.0142', '+12025550142'],
    ['+44 20 7946 0958', '+442079460958'],
  ])('reads %j as %s', (text, expected) => {
    expect(parsePhoneInput(text)).toEqual({ value: expected });
  });

  it.each(['555-0142', '202 555 0142 ext. 7'])('refuses %j', (text) => {
    expect(parsePhoneInput(text)).toEqual({ errorCode: 'phoneInvalid' });
  });
});

describe('formatPhone', () => {
  it.each([
    ['+12025550142', '(202) 555-0142'],
    ['+442079460958', '+44 20 7946 0958'],
  ])('formats %s as %s', (e164Number, expected) => {
    expect(formatPhone(e164Number)).toBe(expected);
  });
});
