import { buildConstructionSections, buildDivorceSection } from '../../poa/v1/clauses';

// These acts borrow only parts of the uniform act, so the document says which one applies.
const GOVERNING_ACTS = {
  MD: 'the Maryland General and Limited Power of Attorney Act',
  TX: 'the Texas Durable Power of Attorney Act',
};

export function buildInstructionsArticle({ instructions, agentTitle }) {
  const section = {
    title: 'My instructions',
    text: (getReference) =>
      `My ${agentTitle} shall follow the instructions below. They control over the general powers, but they do not grant a special power described in ${getReference('specialPowers')} or change when this document takes effect.`,
    quotation: instructions,
  };
  return instructions && { title: 'Special Instructions', sections: [section] };
}

export function buildDutiesArticle({ legalName, agent, agentTitle }) {
  return {
    id: 'duties',
    title: 'Duties, Pay and Limits',
    sections: [
      {
        title: 'Duties',
        text: `On accepting this appointment, my ${agentTitle} is a fiduciary and shall:`,
        items: [
          'follow my reasonable expectations where they are known, and otherwise act in my best interest;',
          'act loyally, in good faith, with care, and only within the authority that I have granted;',
          'keep my property separate from that of others, unless it was already owned jointly;',
          'keep a record of every receipt, payment and transaction;',
          'cooperate with whoever makes health care decisions for me; and',
          'try to preserve my estate plan, so far as it is known and serves my best interest.',
        ],
      },
      {
        title: 'Signing for me',
        text: `When acting for me, my ${agentTitle} shall disclose that role by signing in this manner: “${legalName}, by ${agent.fullName}, as ${agentTitle}.”`,
      },
      {
        title: 'Accounting',
        text: `My ${agentTitle} shall give an account within 30 days after a request by me, a court, a guardian or conservator appointed for me, an agency that protects vulnerable adults or, after my death, the personal representative of my estate.`,
      },
      {
        title: 'Pay and expenses',
        text: `My ${agentTitle} is entitled to repayment of reasonable expenses. My ${agentTitle} serves without bond, and without compensation unless I provide for it in this document or another signed writing and the law allows it.`,
      },
      {
        title: 'No self-dealing',
        text: `Except as this document expressly allows, my ${agentTitle} may not buy, borrow or take my property, or use it for personal benefit or to meet a personal obligation. My ${agentTitle} may continue to receive support that I owe or have customarily provided.`,
      },
      {
        title: 'Acts never authorized',
        text: `This document does not authorize my ${agentTitle} to make health care decisions for me; to make, change or revoke my will; to vote for me in a public election; or to exercise powers that I hold as a trustee or other fiduciary.`,
      },
    ],
  };
}

export function buildRelianceArticle({ region, agentTitle }) {
  const recordingText = `My ${agentTitle} may record this document, and shall record it where the land lies before signing a deed or mortgage for me.`;
  return {
    title: 'Reliance by Third Parties',
    sections: [
      {
        title: 'Reliance',
        text: `A person who accepts this document in good faith, without actual knowledge that it is invalid, has ended or is being misused, may rely on it and is not liable to me or my estate for doing so. That person need not see how my ${agentTitle} applies any money or property. Authorized acts bind me, my heirs and my estate.`,
      },
      {
        title: 'Certification',
        text: `Anyone may rely on a signed certification or affidavit of my ${agentTitle} that I am living and that this power of attorney is in effect. Its age is no reason to refuse it. My ${agentTitle} may ask a court to order its acceptance and to award the costs and fees that the law allows.`,
      },
      {
        title: 'Copies',
        text: 'A photocopy or electronic copy of this signed document has the same effect as the original, except where the law requires the original for recording.',
      },
      {
        title: 'Recording',
        text:
          region === 'SC'
            ? `${recordingText} Once I am incapacitated, my agent may not act until it is recorded in the county where I live, as S.C. Code § 62-8-109 requires.`
            : recordingText,
      },
    ],
  };
}

export function buildTerminationArticle(facts) {
  const { agentTitle, durable } = facts;
  return {
    title: 'Termination',
    sections: [
      {
        title: 'When this power ends',
        text: 'I keep the right to act for myself. This power of attorney ends when:',
        items: [
          'I die;',
          !durable &&
            ((getReference) =>
              `I become incapacitated, as ${getReference('durability')} provides;`),
          'I revoke it in a signed writing, which I may do at any time while I have capacity;',
          'a court order or the law terminates it; or',
          'no person whom I have appointed is able and willing to serve.',
        ],
      },
      buildDivorceSection(facts),
      {
        title: 'Resignation',
        text: `My ${agentTitle} may resign by written notice to me and to any successor and, if I am incapacitated, to my guardian, conservator or caregiver.`,
      },
      {
        title: 'Acts without notice',
        text: 'An act done in good faith without actual knowledge that this power of attorney has ended binds me and my estate.',
      },
    ],
  };
}

export function buildGeneralProvisionsArticle(facts) {
  const { region, legalName, agentTitle } = facts;
  const office =
    region === 'LA' ? 'curator of my property' : 'conservator or guardian of my property';
  return {
    title: 'General Provisions',
    sections: [
      {
        title: 'Nomination',
        text: `I intend this document to make a court appointment unnecessary. If a court nevertheless appoints a ${office}, I nominate my ${agentTitle}.`,
      },
      GOVERNING_ACTS[region] && {
        title: 'Governing act',
        text: `I make this power of attorney under ${GOVERNING_ACTS[region]}.`,
      },
      ...buildConstructionSections(facts),
      // Several states record an instrument only if it names its preparer.
      {
        title: 'Preparer',
        text: `This instrument was prepared by the principal, ${legalName}, using self-help software. The principal’s address appears with the signature below.`,
      },
    ],
  };
}
