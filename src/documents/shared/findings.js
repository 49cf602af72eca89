const BLOCKING_CODES = new Set([
  'answer_missing',
  'answer_unfinished',
  'child_not_addressed',
  'excluded_person_inherits',
  'fiduciary_ineligible',
  'fiduciary_minor',
  'fiduciary_missing',
  'marital_status_conflict',
  'name_ambiguous',
  'option_not_allowed',
  'person_deceased',
  'person_deleted',
  'region_unsupported',
  'residue_incomplete',
  'spouse_not_named',
]);

/** `variant` selects one of several texts nested under `code` in findings.json. */
export function createFinding(code, { fix, params = {}, variant }) {
  const textKey = variant ? `findings:${code}.${variant}` : `findings:${code}`;
  return { code, isBlocking: BLOCKING_CODES.has(code), textKey, params, fix };
}
