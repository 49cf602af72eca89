import { DATE_BLANK, renderField, TEXT_BLANK } from '../../layout/v1/signatures';
import {
  formatAcknowledgment,
  renderNotaryCertificate,
  renderSignatures,
} from '../../poa/v1/execution';

function formatDeclaration({ title, agent, agentTitle }) {
  return `I have read this ${title} and understand the powers that it grants. I confirm that I appoint ${agent.fullName} as my ${agentTitle} on its terms. I am of sound mind, and I sign it willingly, free of duress and undue influence, on the date written below.`;
}

function formatAttestation({ legalName, title, witnessCount }) {
  const audience = witnessCount === 1 ? 'the principal' : 'the principal and of the other witness';
  return `${legalName}, the principal, whose identity is known or was proved to me, signed this ${title} in my presence and declared it to be a voluntary act. I believe the principal to be of sound mind and memory and under no duress or undue influence. At the principal’s request, I attest and sign as a witness in the presence of ${audience}.`;
}

// The union of every state's bars, so that one statement qualifies a witness anywhere.
function formatWitnessQualification({ agentTitle }) {
  return `I am an adult. I am not the notary, the ${agentTitle} or a successor. I am not the spouse, partner or relative, by blood, marriage or adoption, of the principal, the ${agentTitle} or a successor, and I know of no benefit to me under this document or the principal’s will. I am not the principal’s health care provider or caregiver, an owner, operator or employee of a facility where the principal lives or is treated, or a relative of any of them.`;
}

const STATE_WORDING = {
  // Covers each point of the sworn statements in Ariz. Rev. Stat. § 14-5501(D)(4).
  AZ: ({ legalName }) => ({
    declaration: `I, ${legalName}, the principal, sign my name to this power of attorney on ${DATE_BLANK}. Being first duly sworn, I declare to the undersigned authority that I sign and execute this instrument as my power of attorney; that I sign it willingly; that I execute it as my free and voluntary act, for the purposes that it expresses; and that I am at least eighteen years of age, of sound mind, and under no constraint or undue influence.`,
    attestation: `I, ${TEXT_BLANK}, the witness, sign my name to this power of attorney. Being first duly sworn, I declare to the undersigned authority that the principal signs and executes this instrument as the principal’s power of attorney, and signs it willingly; that I sign it as witness to that signing, in the principal’s presence and hearing; and that, to the best of my knowledge, the principal is at least eighteen years of age, of sound mind, and under no constraint or undue influence.`,
    certificate: `This power of attorney was subscribed, sworn to and acknowledged before me by ${legalName}, the principal, and was subscribed and sworn to before me by ${TEXT_BLANK}, the witness, on ${DATE_BLANK}.`,
  }),
  GA: (facts) => ({
    certificate: `${formatAcknowledgment(facts)} I attest that signing in the principal’s presence. I am not the witness, and I am not named as an agent.`,
  }),
  IL: (facts) => ({
    certificate: `${formatAcknowledgment(facts)} The witness, ${TEXT_BLANK}, appeared before me at the same time. No rule in 755 ILCS 45/3-3.6 disqualifies me.`,
  }),
  // A mandate takes the form of the act that it authorizes, and a donation needs an authentic act.
  LA: ({ legalName }) => ({
    certificate: `This mandate was passed as an authentic act before me, a notary public, on ${DATE_BLANK}, in the presence of the two competent witnesses who have signed it. After a reading of the whole, ${legalName}, each witness and I signed it in the presence of one another. My notary identification or bar roll number is ${TEXT_BLANK}.`,
  }),
  MI: (facts) => ({
    certificate: `${formatAcknowledgment(facts)} I am commissioned in the County of ${TEXT_BLANK} and am acting in the county named above.`,
  }),
};

/** Returns the last article, the block that shares its page, and the block that follows. */
export function buildExecution(facts) {
  const { declaration, attestation, certificate } = {
    declaration: formatDeclaration(facts),
    attestation: formatAttestation(facts),
    certificate: formatAcknowledgment(facts),
    ...STATE_WORDING[facts.region]?.(facts),
  };
  const signatures = renderSignatures(facts, [attestation, formatWitnessQualification(facts)]);
  const notaryCertificate = renderNotaryCertificate(facts, certificate);
  // The principal, the witnesses and the notary together would overflow one page.
  const hasWitnesses = facts.witnessCount > 0;
  return {
    article: {
      title: 'Signature',
      sections: [
        { title: 'Declaration', text: declaration, content: renderField('My mailing address') },
      ],
    },
    closing: [signatures, !hasWitnesses && notaryCertificate],
    attachment: hasWitnesses && notaryCertificate,
  };
}
