import { renderAcceptanceBlock } from '../../poa/v1/clauses';

const ACCEPTANCE_STATEMENTS = [
  'I must act in good faith, and follow this document and the principal’s other known wishes or, where they are unknown, the principal’s best interest.',
  'I have authority only at the times and to the extent that this document provides, and the principal may revoke it.',
  'I may withdraw by telling the principal or, if the principal is incapacitated, the attending physician.',
];

// The ten statements that Mich. Comp. Laws § 700.5507 requires, in the statute's order.
const MICHIGAN_ACCEPTANCE_STATEMENTS = [
  'This designation is effective only while the patient is unable to participate in decisions about the patient’s medical or mental health treatment. Any authority that it gives to make an anatomical gift remains exercisable after the patient’s death.',
  'I shall not exercise any power over the patient’s care, custody, or medical or mental health treatment that the patient, if able to participate in the decision, could not have exercised personally.',
  'If the patient is pregnant, this designation cannot be used to decide to withhold or withdraw medical treatment when that would result in the patient’s death.',
  'I may decide to withhold or withdraw treatment in a way that would allow the patient to die only if the patient has expressed, in a clear and convincing manner, that I am authorized to do so, and has acknowledged that the decision could or would allow the patient’s death.',
  'I shall not receive compensation for exercising my authority, rights and responsibilities, but I may be reimbursed for the actual and necessary expenses of doing so.',
  'I shall meet the standards of care that apply to fiduciaries, and act consistently with the patient’s best interests. Known desires that the patient expressed or showed while able to participate in medical or mental health treatment decisions are presumed to be in the patient’s best interests.',
  'The patient may revoke this designation at any time, in any manner that communicates an intent to revoke.',
  'The patient may waive the right to revoke this designation as to mental health treatment decisions. If so, the patient’s ability to revoke as to certain treatment is delayed for 30 days after the patient communicates the intent to revoke.',
  'I may revoke this acceptance at any time, in any manner that communicates an intent to revoke.',
  'A patient admitted to a health facility or agency has the rights listed in section 20201 of the Public Health Code, 1978 PA 368, MCL 333.20201.',
];

/** Prints nothing unless the state requires it: Connecticut forbids the representative to sign. */
export function renderAcceptance(facts) {
  const { isAcceptanceRequired, region, legalName, title, agentTitle } = facts;
  if (!isAcceptanceRequired) return null;
  const isMichigan = region === 'MI';
  return renderAcceptanceBlock(facts, {
    heading: 'Acceptance of Appointment',
    introduction: `I have received a copy of this ${title}, and I accept appointment as ${agentTitle} for ${legalName}, the ${isMichigan ? 'patient' : 'principal'}. I understand and agree that:`,
    statements: isMichigan ? MICHIGAN_ACCEPTANCE_STATEMENTS : ACCEPTANCE_STATEMENTS,
  });
}
