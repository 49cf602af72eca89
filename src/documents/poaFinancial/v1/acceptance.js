import { TEXT_BLANK } from '../../layout/v1/signatures';
import { renderAcceptanceBlock } from '../../poa/v1/clauses';
import { html } from '../../shared/html';

const LEGAL_ADVICE_STATEMENT =
  'If I do not understand this document or my duties, I should seek legal advice.';

const STATEMENTS = [
  'I must do what I know the principal reasonably expects or, if I do not know, act in the principal’s best interest.',
  'I must act loyally, carefully and in good faith, and only within the authority granted.',
  'I must keep the principal’s property separate from mine, keep records, and disclose my role whenever I act.',
  'I may make a gift or take a benefit only if this document expressly allows it.',
  'I must stop acting when I learn that the principal has died, or that this power of attorney or my authority has been revoked or has otherwise ended.',
  'If I break these duties, I may be liable for damages and may be prosecuted.',
  LEGAL_ADVICE_STATEMENT,
];

// Mich. Comp. Laws § 556.213(2) requires every substantive statement of the template in § 556.402.
const MICHIGAN_STATEMENTS = [
  html`<b>My duties.</b> I must do with the principal’s property what I know the principal
    reasonably expects or, if I do not know, act in the principal’s best interest; act in good
    faith; stay within the authority granted; keep reasonable records of my receipts, disbursements
    and transactions for the principal; and, whenever I act, disclose that I am an agent by writing
    or printing the principal’s name and signing my own name as “agent.”`,
  html`<b>Further duties.</b> Depending on the terms of the power, I may have further duties under
    MCL 556.214. They presumptively include acting loyally for the principal’s benefit; avoiding
    conflicts of interest that would hinder me from acting in the principal’s best interest; and
    acting with care, competence and diligence.`,
  html`<b>Powers requiring specific authority.</b> Unless the power or a court order specifically
    allows it, I cannot create, amend, revoke or terminate an inter vivos trust; give the
    principal’s property to anyone, including myself; create or change rights of survivorship, as by
    opening a joint account; create or change a beneficiary designation; delegate my authority;
    exercise fiduciary powers that the principal could delegate; waive the principal’s right to be a
    beneficiary of a joint and survivor annuity, including a retirement plan’s survivor benefit;
    exercise authority over the content of the principal’s electronic communications (18 U.S.C. §
    2510); or exercise authority over a bank, securities or other financial account in a foreign
    country (31 C.F.R. § 1010.350).`,
  html`<b>Termination of my authority.</b> I must stop acting when I learn of any event that ends
    the power or my authority, including the principal’s death and the principal’s revocation of
    either one.`,
  html`<b>My potential liability.</b> If I violate the Uniform Power of Attorney Act, MCL 556.201 to
    556.505, or exceed my authority, I may be liable to the principal or the principal’s successors
    for the resulting damages, and subject to civil or criminal penalties. No exoneration clause
    relieves me of liability for what I do or omit in bad faith or, in some cases, with reckless
    indifference to the purposes of the power or the principal’s interests.`,
  LEGAL_ADVICE_STATEMENT,
];

export function renderAcceptance(facts) {
  const { region, legalName, title, agentTitle } = facts;
  const isMichigan = region === 'MI';
  return renderAcceptanceBlock(facts, {
    heading: isMichigan ? 'Agent’s Acknowledgment and Acceptance' : 'Acceptance of Appointment',
    introduction: `I accept appointment as ${agentTitle} for ${legalName} under this ${title}, dated ${TEXT_BLANK}. I acknowledge that whenever I act under it:`,
    statements: isMichigan ? MICHIGAN_STATEMENTS : STATEMENTS,
  });
}
