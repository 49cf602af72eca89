import { renderUnbreakable } from '../../layout/v1/page';
import { renderField, TEXT_BLANK } from '../../layout/v1/signatures';
import {
  formatAcknowledgment,
  renderNotaryCertificate,
  renderSignatures,
} from '../../poa/v1/execution';
import { html } from '../../shared/html';
import { getAgeOfMajority } from '../../shared/people';

const PERJURY_CLAUSES = {
  CA: ' under penalty of perjury under the laws of California',
  HI: ' under penalty of false swearing, pursuant to section 710-1062 of the Hawaii Revised Statutes,',
  MS: ' under penalty of perjury, pursuant to Section 97-9-61 of the Mississippi Code of 1972,',
  WY: ' under penalty of perjury under the laws of Wyoming',
};

export function buildSignatureArticle({ title, agent, agentTitle }) {
  const section = {
    title: 'Declaration',
    text: `I have read this ${title}. I confirm that I appoint ${agent.fullName} as my ${agentTitle} on its terms, and I understand that the role can include decisions of life and death. I am of sound mind, and I sign it willingly, free of duress and undue influence, on the date written below.`,
    // Idaho Code § 39-4510 makes the address and telephone number conditions of validity.
    content: renderField('My mailing address and telephone number'),
  };
  return { title: 'Signature', sections: [section] };
}

// Covers each point that CA, MS, NE and WY prescribe, and the union of every state's bars.
function listWitnessStatements({ region, legalName, title, agentTitle, witnessCount }) {
  const audience = witnessCount === 1 ? 'the principal' : 'the principal and the other witness';
  const clinicianException =
    region === 'CT' || region === 'NY'
      ? 'Unless I am a clinician whom the law requires as a witness for a facility resident, '
      : '';
  const physicianStatement =
    region === 'NE' ? ' The principal’s attending physician is not the attorney in fact.' : '';
  return [
    `I declare${PERJURY_CLAUSES[region] ?? ''} that both paragraphs of this statement are true. ${legalName} is personally known to me to be the principal, and signed and dated this ${title} in my presence. The principal appeared to be an adult of sound mind, to understand it, and to sign willingly, under no duress, fraud or undue influence. I sign in the presence of ${audience}.`,
    `I am at least ${getAgeOfMajority(region)} years old. I am not the ${agentTitle} or an alternate, and I did not sign for the principal. I am not the spouse, partner or relative, by blood, marriage or adoption, of the principal or of anyone appointed here. To my knowledge I have no claim against the principal’s estate, no right to any part of it under a will or by operation of law, and nothing else to gain from the principal’s death. I am not responsible for the cost of the principal’s care. ${clinicianException}I am not a health care provider; an owner or operator of a health, community or residential care facility; an employee of any of them; a relative of one who serves the principal; or an employee of the principal’s life or health insurer.${physicianStatement}`,
  ];
}

export function renderClosing(facts) {
  return renderSignatures(facts, listWitnessStatements(facts));
}

function formatCertificate(facts) {
  const { region, agentTitle, notary } = facts;
  const oath = region === 'MS' ? 'I declare under penalty of perjury that the' : 'The';
  return [
    formatAcknowledgment(facts),
    `${oath} principal appeared to be of sound mind and under no duress, fraud or undue influence. I am not the ${agentTitle} or an alternate, a relative or heir of the principal, or involved in the principal’s health care.`,
    // W. Va. Code § 16-30-4(a) requires the witnesses' own acknowledgment.
    notary === 'required' &&
      `The witnesses, ${TEXT_BLANK} and ${TEXT_BLANK}, appeared before me at the same time, swore that their statement is true, and signed and acknowledged it in the presence of the principal and me.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function renderNotarization(facts) {
  if (facts.notary === 'none') return null;
  if (facts.region !== 'CA') return renderNotaryCertificate(facts, formatCertificate(facts));
  return renderUnbreakable(
    html`<h2>Certificate of Notary Public</h2>
      <p>
        A notary public may be used in place of witnesses. California prescribes the exact wording
        of the certificate, so the notary shall complete, seal and attach the certificate of
        acknowledgment in Civil Code § 1189.
      </p>`,
  );
}
