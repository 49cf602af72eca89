import { z } from 'zod';

import {
  ASSET_TYPES,
  DOCUMENT_TYPES,
  MARITAL_STATUSES,
  RELATIONSHIPS,
  TRANSFER_METHODS,
} from '../../src/constants/records';
import { FULL_SHARE, sumShares } from '../../src/lib/allocations';

const nameSchema = z.string().trim().min(1);
const decimalSchema = z.string().regex(/^\d+(\.\d{1,2})?$/, 'Expected a decimal such as "33.34"');
const sharesSchema = z.array(z.looseObject({ beneficiaryId: z.string(), percent: decimalSchema }));

const profileSchema = z.looseObject({
  legalName: nameSchema,
  dob: z.iso.date(),
  region: z.string(),
  maritalStatus: z.enum(MARITAL_STATUSES),
});

const beneficiarySchema = z.looseObject({
  id: z.string(),
  fullName: nameSchema,
  relationship: z.enum(RELATIONSHIPS),
  dob: z.iso.date().nullish(),
});

const assetSchema = z.looseObject({
  id: z.string(),
  name: nameSchema,
  type: z.enum(ASSET_TYPES),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Expected a currency code such as "USD"'),
  transferMethod: z.enum(TRANSFER_METHODS),
  estValue: decimalSchema.nullish(),
  allocations: sharesSchema.refine(
    (shares) => sumShares(shares) <= FULL_SHARE,
    'Total exceeds 100',
  ),
});

const answersSchema = z.looseObject({
  cashGifts: z.array(z.looseObject({ beneficiaryId: z.string(), amount: decimalSchema })).nullish(),
  residuaryShares: sharesSchema.nullish(),
  contingentShares: sharesSchema.nullish(),
  lapseRule: z.enum(['descendants', 'co_beneficiaries']).nullish(),
  effectiveDate: z.iso.date().nullish(),
});

const exportFileSchema = z.looseObject({
  formatVersion: z.literal(1),
  exportedAt: z.iso.datetime({ offset: true }),
  profile: profileSchema,
  beneficiaries: z.array(beneficiarySchema).default([]),
  assets: z.array(assetSchema).default([]),
  documents: z
    .array(z.looseObject({ type: z.enum(DOCUMENT_TYPES), answers: answersSchema.nullish() }))
    .default([]),
  signedCopies: z.array(z.looseObject({})).default([]),
});

/** Parses the `text` of an export file into `{plan, currentDate}`, or throws naming each bad field. */
export function parseExportFile(text) {
  const { data: plan, error } = exportFileSchema.safeParse(JSON.parse(text));
  if (error) throw new Error(`Invalid export file:\n${z.prettifyError(error)}`);
  // The date as written, so that the result does not depend on this machine's time zone.
  return { plan, currentDate: plan.exportedAt.split('T')[0] };
}
