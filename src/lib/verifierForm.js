import { z } from 'zod';

import { formatPhone } from './contacts';
import { nameSchema, optionalEmailSchema, optionalPhoneSchema } from './fieldSchemas';

/** Returns `{path, message}` for a contact that the server refuses, or null. */
export function findContactIssue(contact, { accountEmail, smsAvailable, otherVerifiers = [] }) {
  // An empty field is null. An invalid one is undefined and has an issue of its own.
  const { email, phone } = contact;
  if (email === null && !smsAvailable) return { path: ['email'], message: 'emailRequired' };
  if (email === null && phone === null) return { path: ['email'], message: 'contactRequired' };
  if (email && email === accountEmail) return { path: ['email'], message: 'verifierIsPlanner' };
  const duplicateField = ['email', 'phone'].find(
    (field) => contact[field] && otherVerifiers.some((other) => other[field] === contact[field]),
  );
  return duplicateField ? { path: [duplicateField], message: 'verifierDuplicate' } : null;
}

/** `constraints` is the second parameter of findContactIssue. */
export function createVerifierSchema(constraints) {
  return z
    .object({ name: nameSchema, email: optionalEmailSchema, phone: optionalPhoneSchema })
    .superRefine((contact, context) => {
      const issue = findContactIssue(contact, constraints);
      if (issue) context.addIssue({ code: 'custom', ...issue });
    });
}

export function getVerifierFormValues({ name, email, phone }) {
  return { name: name ?? '', email: email ?? '', phone: phone ? formatPhone(phone) : '' };
}
