import { z } from 'zod';

import { optionalEmailSchema } from './fieldSchemas';

export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: optionalEmailSchema.refine((email) => email !== null, 'emailRequired'),
});

export const codeFormSchema = z.object({ code: z.string().length(CODE_LENGTH, 'codeIncomplete') });

/** Returns the code's digits from typed or pasted `text`. */
export function parseCodeInput(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
