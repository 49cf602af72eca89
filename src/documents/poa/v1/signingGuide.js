import { formatList } from '../../../lib/names';
import { getAgeOfMajority } from '../../shared/people';
import { listAgents } from './clauses';

function formatSummary({ state, execution, witnessCount }) {
  const witnesses = witnessCount === 1 ? 'one witness' : 'two witnesses';
  const attendees = {
    notary: 'a notary',
    notary_recommended: 'a notary',
    notary_and_witnesses: `${witnesses} and a notary`,
    notary_or_witnesses: `${witnesses} or a notary`,
    witnesses,
    witnesses_recommended: witnesses,
  };
  return `In ${state}: sign with ${attendees[execution]}.`;
}

function listAttendees({ region, state, notary, witnesses, witnessCount }) {
  const adults = `${witnessCount === 1 ? 'One witness' : 'Two witnesses'}, aged ${getAgeOfMajority(region)} or older`;
  const witnessTexts = {
    required: `${adults}.`,
    recommended: `${adults}. The law of ${state} doesn’t require them, but they help if the document is questioned or used in another state.`,
    alternative: `${adults}, unless you use a notary.`,
  };
  const notaryTexts = {
    required:
      witnessCount > 0
        ? 'A notary public, who is not also a witness. Bring photo ID.'
        : 'A notary public. This is required. Bring photo ID.',
    recommended: `A notary public. The law of ${state} doesn’t require one, but banks and land records offices do. Bring photo ID.`,
    alternative:
      'A notary public, unless you use witnesses. Having both is safest. Bring photo ID.',
    none: 'No notary is needed.',
  };
  return [
    'You, the person granting this power.',
    witnessTexts[witnesses],
    notaryTexts[notary],
  ].filter(Boolean);
}

function listPreparationSteps({ state, officialText, notary }, agentNames) {
  return [
    officialText
      ? `Fill in the form for ${state}, using the official form guide, and read every notice on it. Sign that form, not these pages.`
      : 'Print every page on one side of the paper and read it through. To change anything, print a new copy.',
    notary !== 'none' &&
      `Choose a notary in ${state} who isn’t ${formatList(agentNames, 'or')}, isn’t related to you or anyone you appoint, and isn’t your heir, creditor or caregiver.`,
  ];
}

function listSigningSteps(
  { legalName, officialText, notary, witnessCount },
  { initialsStep, hasHipaaPart },
) {
  const qualifier = notary === 'alternative' ? ', if any,' : '';
  const initialsSteps = officialText
    ? ['With everyone in one room, initial or mark each of your choices.']
    : ['With everyone in one room, initial the foot of every numbered page.', initialsStep];
  return [
    ...initialsSteps,
    `With everyone watching, sign in ink as ${legalName}, and fill in the date and your details.`,
    witnessCount > 0 &&
      `${witnessCount === 1 ? 'The' : 'Each'} witness${qualifier} reads the witness statement, then signs and fills in every line. No one leaves until all have signed.`,
    notary !== 'none' && `The notary${qualifier} completes, signs and seals the certificate.`,
    hasHipaaPart &&
      !officialText &&
      'Sign and date the HIPAA Authorization on the last page. It needs no witness or notary.',
  ];
}

function formatAcceptanceStep({ agent, alternateAgent }) {
  const step = `${agent.fullName} must sign the acceptance before acting for you. That can be on a later day.`;
  return alternateAgent ? `${step} So must ${alternateAgent.fullName}, before stepping in.` : step;
}

/**
 * `content` is `{witnessRule, initialsStep, hasHipaaPart, preparationSteps, afterwards}`.
 * Only agents are excluded by name: naming every relative would outdate a signed power whenever a
 * person is added.
 */
export function buildPoaSigningGuide(facts, content) {
  const hasWitnesses = facts.witnessCount > 0;
  const agentNames = listAgents(facts).map((agent) => agent.fullName);
  const steps = [
    ...listPreparationSteps(facts, agentNames),
    ...content.preparationSteps,
    ...listSigningSteps(facts, content),
  ];
  const acceptanceStep = facts.isAcceptanceRequired && formatAcceptanceStep(facts);
  return {
    title: `How to sign your ${facts.title}`,
    summary: formatSummary(facts),
    attendees: listAttendees(facts),
    witnessRule: hasWitnesses ? content.witnessRule : null,
    excludedWitnessNames: hasWitnesses ? agentNames : [],
    steps: steps.filter(Boolean),
    afterwards: [acceptanceStep, ...content.afterwards].filter(Boolean),
    citation: facts.citation,
  };
}
