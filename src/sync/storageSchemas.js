import { z } from 'zod';

const anyObject = z.object({});

// Only the fields that the app dereferences are checked, because a value that fails is discarded.
const DATA_SCHEMAS = {
  profile: z.object({ legalName: z.string(), dob: z.string(), region: z.string() }),
  beneficiary: z.object({ fullName: z.string(), relationship: z.string() }),
  asset: z.object({
    name: z.string(),
    type: z.string(),
    currency: z.string(),
    allocations: z.array(z.object({ beneficiaryId: z.string(), percent: z.string() })),
  }),
  document: z.object({ type: z.string(), status: z.string(), answers: anyObject }),
  signed_copy: z.object({
    documentType: z.string(),
    signedOn: z.string(),
    inputSnapshot: anyObject,
  }),
};

const recordSchema = z.discriminatedUnion(
  'type',
  Object.entries(DATA_SCHEMAS).map(([type, dataSchema]) =>
    z.object({
      type: z.literal(type),
      id: z.string(),
      updatedAt: z.iso.datetime(),
      pending: z.boolean(),
      data: dataSchema.nullable(),
    }),
  ),
);

// Keyed by the part of a value's name before the first colon.
const VALUE_SCHEMAS = {
  account: z.object({
    user: z.object({ id: z.string() }).optional(),
    entitlements: z.array(anyObject).optional(),
    monitor: z.object({ state: z.string(), verifiers: z.array(anyObject) }).optional(),
  }),
  clockOffset: z.number(),
  deviceId: z.string(),
  purchaserId: z.string().nullable(),
  record: recordSchema,
  revision: z.int().nonnegative(),
  themePreference: z.enum(['system', 'light', 'dark']),
  upload: z.string(),
  userId: z.string(),
  wipe: z.string(),
};

export function isValidStoredValue(name, value) {
  const schema = VALUE_SCHEMAS[name.split(':')[0]] ?? z.unknown();
  return schema.safeParse(value).success;
}
