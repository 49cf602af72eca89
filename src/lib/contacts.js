import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

import { MAX_EMAIL_LENGTH } from '../constants/limits';

const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** Parses typed text into `{value}`, a lowercase address or null for empty text, or `{errorCode}`. */
export function parseEmailInput(text) {
  const email = text.trim().toLowerCase();
  if (email === '') return { value: null };
  return emailSchema.safeParse(email).success ? { value: email } : { errorCode: 'emailInvalid' };
}

/** Parses typed text into `{value}`, an E.164 number or null for empty text, or `{errorCode}`. */
export function parsePhoneInput(text) {
  if (text.trim() === '') return { value: null };
  const phoneNumber = parsePhoneNumberFromString(text, 'US');
  // E.164 cannot hold an extension, so accepting one would drop it silently.
  const isValid = phoneNumber?.isValid() && !phoneNumber.ext;
  return isValid ? { value: phoneNumber.number } : { errorCode: 'phoneInvalid' };
}

export function formatPhone(e164Number) {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  return phoneNumber.countryCallingCode === '1'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
