// The server enforces the same limits; the app checks them first so that a refusal is immediate.
export const MAX_RECORD_COUNTS = { asset: 500, beneficiary: 250, signed_copy: 500 };
export const MAX_ALLOCATION_COUNT = 100;
export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_AMOUNT_INTEGER_DIGITS = 12;
export const MAX_RECORD_BYTES = 1_000_000;
export const MAX_PDF_BYTES = 10_000_000;
export const MAX_PDF_COUNT = 500;
export const MIN_PLANNER_AGE = 18;
