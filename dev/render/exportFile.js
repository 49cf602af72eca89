import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import {
  ASSET_TYPES,
  DOCUMENT_TYPES,
  MARITAL_STATUSES,
  RELATIONSHIPS,
  TRANSFER_METHODS,
} from '../../src/constants/records';
import { OTHER_REGION, STATE_NAMES } from '../../src/constants/regions';
import {
  EFFECTIVE_CONDITIONS,
  FINANCIAL_POWERS,
  HEALTHCARE_POWERS,
  ORGAN_DONATION_CHOICES,
  SPECIAL_POWERS,
  TREATMENT_CHOICES,
} from '../../src/documents';
import { FULL_SHARE, sumShares } from '../../src/lib/allocations';

/** Returns the schema of an object in which each of `optionalFields` may be null or absent. */
function createObjectSchema(requiredFields, optionalFields = {}) {
  const nullishEntries = Object.entries(optionalFields).map(([name, schema]) => [
    name,
    schema.nullish(),
  ]);
  return z.looseObject({ ...requiredFields, ...Object.fromEntries(nullishEntries) });
}

function createListSchema(itemSchema, uniqueField) {
  return z
    .array(itemSchema)
    .refine(
      (items) => new Set(items.map((item) => item[uniqueField])).size === items.length,
      `Duplicate ${uniqueField}`,
    );
}

const textSchema = z.string();
const nameSchema = z.string().trim().min(1);
const idsSchema = z.array(textSchema);
const dateSchema = z.iso.date('Expected a date such as "1986-05-17"');
const decimalSchema = z
  .string()
  .regex(/^\d+(\.\d{1,2})?$/, { error: 'Expected a decimal such as "33.34"', abort: true });
const sharesSchema = createListSchema(
  createObjectSchema({
    beneficiaryId: textSchema,
    percent: decimalSchema.refine((percent) => Number(percent) > 0, 'Expected more than 0'),
  }),
  'beneficiaryId',
);

const profileSchema = createObjectSchema({
  legalName: nameSchema,
  dob: dateSchema,
  region: z.enum([...Object.keys(STATE_NAMES), OTHER_REGION], 'Expected a state code, DC or OTHER'),
  maritalStatus: z.enum(MARITAL_STATUSES),
});

const beneficiarySchema = createObjectSchema(
  { id: textSchema, fullName: nameSchema, relationship: z.enum(RELATIONSHIPS) },
  { dob: dateSchema, email: textSchema, phone: z.e164(), isDeceased: z.boolean() },
);

const assetSchema = createObjectSchema(
  {
    id: textSchema,
    name: nameSchema,
    type: z.enum(ASSET_TYPES),
    currency: z.string().regex(/^[A-Z]{3}$/, 'Expected a currency code such as "USD"'),
    transferMethod: z.enum(TRANSFER_METHODS),
    allocations: sharesSchema.refine(
      (shares) => sumShares(shares) <= FULL_SHARE,
      'Total exceeds 100',
    ),
  },
  {
    estValue: decimalSchema,
    institution: textSchema,
    notes: textSchema,
    isPrimaryHome: z.boolean(),
  },
);

const WILL_ANSWERS = {
  executorId: textSchema,
  alternateExecutorId: textSchema,
  guardianId: textSchema,
  alternateGuardianId: textSchema,
  bequestAssetIds: idsSchema,
  cashGifts: z.array(createObjectSchema({ beneficiaryId: textSchema, amount: decimalSchema })),
  residuaryShares: sharesSchema,
  contingentShares: sharesSchema,
  lapseRule: z.enum(['descendants', 'co_beneficiaries']),
  excludedBeneficiaryIds: idsSchema,
  petCare: createObjectSchema({}, { caretakerId: textSchema, amount: decimalSchema }),
  funeralWishes: textSchema,
};

const POA_ANSWERS = {
  agentId: textSchema,
  alternateAgentId: textSchema,
  powers: z.array(z.enum([...FINANCIAL_POWERS, ...HEALTHCARE_POWERS])),
  specialPowers: z.array(z.enum(SPECIAL_POWERS)),
  effectiveCondition: z.enum(EFFECTIVE_CONDITIONS),
  effectiveDate: dateSchema,
  durable: z.boolean(),
  lifeSupport: z.enum(TREATMENT_CHOICES),
  artificialNutrition: z.enum(TREATMENT_CHOICES),
  organDonation: z.enum(ORGAN_DONATION_CHOICES),
  instructions: textSchema,
};

const ESTATE_PLAN_ANSWERS = { includeValues: z.boolean(), executorMessage: textSchema };

const documentSchema = createObjectSchema(
  { type: z.enum(DOCUMENT_TYPES) },
  { answers: createObjectSchema({}, { ...WILL_ANSWERS, ...POA_ANSWERS, ...ESTATE_PLAN_ANSWERS }) },
);

const signedCopySchema = createObjectSchema(
  { documentType: z.enum(DOCUMENT_TYPES), signedOn: dateSchema },
  { originalLocation: textSchema },
);

const exportFileSchema = createObjectSchema({
  formatVersion: z.literal(1),
  exportedAt: z.iso.datetime({
    offset: true,
    error: 'Expected a time such as "2027-01-09T18:00:00Z"',
  }),
  profile: profileSchema,
  beneficiaries: createListSchema(beneficiarySchema, 'id').default([]),
  assets: createListSchema(assetSchema, 'id').default([]),
  documents: createListSchema(documentSchema, 'type').default([]),
  signedCopies: z.array(signedCopySchema).default([]),
});

/** Parses the `text` of an export file into `{plan, currentDate}`, or throws naming a bad field. */
export function parseExportFile(text) {
  const { data: plan, error } = exportFileSchema.safeParse(JSON.parse(text));
  if (error) {
    const [{ path, message }, ...otherIssues] = error.issues;
    const suffix = otherIssues.length > 0 ? ` (and ${otherIssues.length} more)` : '';
    throw new Error(`${z.core.toDotPath(path) || 'root'}: ${message}${suffix}`);
  }
  // The date as written, so that the result does not depend on the local time zone.
  return { plan, currentDate: plan.exportedAt.split('T')[0] };
}

/** Reads and parses the UTF-8 export file at `path`. Rejects with a one-line message. */
export async function readExportFile(path) {
  try {
    // A lenient decoder would print U+FFFD in place of a letter of someone's name.
    return parseExportFile(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
  } catch (cause) {
    throw new Error(`Cannot read ${path}: ${cause.message.replace(/\s+/g, ' ')}`, { cause });
  }
}
