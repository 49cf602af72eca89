import { buildConstructionSections, buildDivorceSection } from '../../poa/v1/clauses';

export function buildInstructionsArticle({ instructions, agentTitle }) {
  const section = {
    title: 'In my own words',
    text: `My ${agentTitle} and my providers shall follow the instructions below as far as the law allows. Where they address a situation more specifically than my choices above, they control.`,
    quotation: instructions,
  };
  return instructions && { title: 'Other Instructions', sections: [section] };
}

// Nominates by role, not by name, so that a divorce ends the nomination too.
function formatGuardianNomination({ region, agentTitle }) {
  const office = region === 'LA' ? 'curator' : 'guardian or conservator';
  return `I intend this document to make a court appointment unnecessary. If a court nevertheless appoints a ${office} of my person, I nominate the person then entitled to serve as my ${agentTitle}.`;
}

export function buildGeneralProvisionsArticle(facts) {
  const { agentTitle } = facts;
  return {
    title: 'General Provisions',
    sections: [
      { title: 'Nomination of guardian', text: formatGuardianNomination(facts) },
      {
        title: 'Reliance',
        text: `A provider or other person who relies in good faith on this document or on a decision of my ${agentTitle}, without knowing that it has been revoked, is not liable to me or my estate for doing so. A provider who will not follow it shall promptly say so and help transfer me to one who will. A photocopy or electronic copy has the same effect as the original.`,
      },
      {
        title: 'Pay and liability',
        text: `My ${agentTitle} serves without compensation, but may be repaid actual and necessary expenses. Acting for me does not make my ${agentTitle} liable for the cost of my care, or for a decision made with due care and in good faith.`,
      },
      {
        title: 'Revocation',
        text: `This document remains in effect until I revoke it. I may do so in a signed writing, by telling my health care provider or my ${agentTitle}, or in any other way, as the law allows.`,
      },
      buildDivorceSection(facts),
      ...buildConstructionSections(facts),
    ],
  };
}
