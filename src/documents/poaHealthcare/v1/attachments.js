import { renderOrderedList, renderUnbreakable } from '../../layout/v1/page';
import { renderField, renderSignatureLine } from '../../layout/v1/signatures';
import { renderAgentSignatures } from '../../poa/v1/clauses';
import { html } from '../../shared/html';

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

const STATE_STATEMENTS = {
  CA: ({ legalName }) => [
    {
      heading: 'Additional Statement of One Witness',
      text: `I also declare under penalty of perjury under the laws of California that I am not related to ${legalName} by blood, marriage or adoption and that, to the best of my knowledge, no existing will and no rule of law entitles me to any part of that person’s estate at death.`,
      signer: 'either witness',
    },
    {
      heading: 'Only for a Patient in a Skilled Nursing Facility',
      text: `I declare under penalty of perjury under the laws of California that the State Department of Aging has designated me as a patient advocate or ombudsman, and that I witness this directive of ${legalName} in that role, as Probate Code § 4675 requires.`,
      signer: 'patient advocate or ombudsman',
    },
  ],
  VT: ({ legalName }) => [
    {
      heading: 'Only for a Person In or Entering a Hospital or Care Facility',
      text: `I am an ombudsman, a member of the clergy, a Vermont attorney or another person whom 18 V.S.A. § 9703 authorizes to make this statement. I have explained the nature and effect of this advance directive to ${legalName}, who appeared to understand it and to be free of duress and undue influence.`,
      signer: 'person who explained the directive',
    },
  ],
};

export function renderStateStatements(facts) {
  const statements = STATE_STATEMENTS[facts.region]?.(facts) ?? [];
  return statements.map(({ heading, text, signer }) =>
    renderUnbreakable([
      html`<h2>${heading}</h2>
        <p>${text}</p>`,
      renderSignatureLine(`Signature of ${signer}`),
      renderField('Printed name and address'),
    ]),
  );
}

/** Prints nothing unless the state requires it: Connecticut forbids the representative to sign. */
export function renderAcceptance(facts) {
  const { isAcceptanceRequired, region, legalName, title, agentTitle } = facts;
  if (!isAcceptanceRequired) return null;
  const isMichigan = region === 'MI';
  return renderUnbreakable([
    html`<h2>Acceptance of Appointment</h2>
      <p>
        I have received a copy of this ${title}, and I accept appointment as ${agentTitle} for
        ${legalName}, the ${isMichigan ? 'patient' : 'principal'}. I understand and agree that:
      </p>`,
    renderOrderedList(isMichigan ? MICHIGAN_ACCEPTANCE_STATEMENTS : ACCEPTANCE_STATEMENTS),
    renderAgentSignatures(facts),
  ]);
}
