import { z } from 'zod';

import { RELATIONSHIPS } from '../constants/records';
import { formatPhone } from './contacts';
import {
  nameSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  optionalTextSchema,
} from './fieldSchemas';

/** The will treats a minor differently from an adult, so it needs the age of these people. */
export function isChildOrStepchild({ relationship }) {
  return relationship === 'child' || relationship === 'stepchild';
}

/** A form can keep `isDeceased` from before the relationship became charity. */
function hasDied({ isDeceased, relationship }) {
  return Boolean(isDeceased) && relationship !== 'charity';
}

export function isBirthDateRequired(person) {
  return isChildOrStepchild(person) && !person.isDeceased;
}

// `when` makes zod run the rule although another field is invalid, so all errors show at once.
function requireField(fieldName, message, isSatisfied) {
  return z.refine(isSatisfied, { path: [fieldName], message, when: () => true });
}

/** The fields with which a person can be added outside the beneficiary editor. */
export const personSchema = z
  .object({
    fullName: nameSchema,
    relationship: z.enum(RELATIONSHIPS, 'choiceRequired'),
    dob: z.string().nullable(),
    isDeceased: z.boolean(),
  })
  .check(
    requireField('dob', 'dobRequired', (person) => person.dob || !isBirthDateRequired(person)),
  );

// An empty e-mail or phone is null. An invalid one is undefined and has an error of its own.
export const beneficiarySchema = personSchema
  .safeExtend({
    email: optionalEmailSchema,
    phone: optionalPhoneSchema,
    notifiable: z.boolean(),
    notes: optionalTextSchema,
  })
  .check(
    requireField(
      'email',
      'contactRequired',
      (person) => hasDied(person) || person.email !== null || person.phone !== null,
    ),
  );

export function getPersonFormValues({ fullName, relationship, dob, isDeceased }) {
  return {
    fullName: fullName ?? '',
    relationship: relationship ?? null,
    dob: dob ?? null,
    isDeceased: Boolean(isDeceased),
  };
}

export function getBeneficiaryFormValues(beneficiary = { relationship: 'other' }) {
  return {
    ...getPersonFormValues(beneficiary),
    email: beneficiary.email ?? '',
    phone: beneficiary.phone ? formatPhone(beneficiary.phone) : '',
    notifiable: Boolean(beneficiary.notifiable),
    notes: beneficiary.notes ?? '',
  };
}

function hasContactDetails({ email, phone }) {
  return Boolean(email?.trim() || phone?.trim());
}

export function canBeNotified(person) {
  return hasContactDetails(person) && !hasDied(person);
}

/** Returns a beneficiary record in which no field contradicts another. */
export function normalizeBeneficiary(fields) {
  return {
    ...fields,
    dob: fields.relationship === 'charity' ? null : fields.dob,
    isDeceased: hasDied(fields),
    notifiable: Boolean(fields.notifiable) && canBeNotified(fields),
    formComplete: hasContactDetails(fields),
  };
}
