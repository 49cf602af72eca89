import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../constants/limits';
import { parsePercentInput } from './allocations';
import { parseEmailInput, parsePhoneInput } from './contacts';
import { parseMoneyInput } from './money';

// Each schema turns typed text into a record's value. Messages are keys of validation.json.

// Pasted text can hold control characters and lone surrogates, which the server refuses.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f]|\p{Surrogate}/gu;

export function cleanText(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

function createParsedSchema(parseInput) {
  return z.string().transform((text, context) => {
    const { value, errorCode } = parseInput(text);
    if (errorCode) context.addIssue({ code: 'custom', message: errorCode });
    return value;
  });
}

const lineSchema = z
  .string()
  .overwrite((text) => cleanText(text).replace(/\s+/g, ' '))
  .max(MAX_NAME_LENGTH, 'nameTooLong');

export const nameSchema = lineSchema.min(1, 'nameRequired');
export const optionalNameSchema = lineSchema.transform((text) => text || null);
export const optionalTextSchema = z
  .string()
  .overwrite(cleanText)
  .max(MAX_TEXT_LENGTH, 'textTooLong')
  .transform((text) => text || null);

export const optionalEmailSchema = createParsedSchema(parseEmailInput);
export const optionalPhoneSchema = createParsedSchema(parsePhoneInput);
export const optionalAmountSchema = createParsedSchema(parseMoneyInput);
export const percentSchema = createParsedSchema(parsePercentInput);
