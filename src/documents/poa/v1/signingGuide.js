import { formatList } from '../../../lib/names';
import { getAgeOfMajority } from '../../shared/people';
import { listAgents } from './clauses';

function formatWitnesses({ witnessCount }) {
  return witnessCount === 1 ? 'one witness' : 'two witnesses';
}

function formatSummary(facts) {
  const witnesses = formatWitnesses(facts);
  return {
    notary: 'You need a notary.',
    notary_recommended: 'Sign in front of a notary.',
    notary_and_witnesses: `You need ${witnesses} and a notary.`,
    notary_or_witnesses: `You need either ${witnesses} or a notary.`,
    witnesses: `You need ${witnesses}. You don’t need a notary.`,
    witnesses_recommended: `Sign in front of ${witnesses}. You don’t need a notary.`,
  }[facts.execution];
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
  };
  return ['You.', witnessTexts[witnesses], notaryTexts[notary]].filter(Boolean);
}

function listSigningSteps(facts) {
  const { legalName, notary, witnessCount } = facts;
  const isEither = notary === 'alternative';
  return [
    `With everyone watching, sign in ink as ${legalName} and write the date.`,
    witnessCount > 0 &&
      `${witnessCount === 1 ? 'The' : 'Each'} witness${isEither ? ', if any,' : ''} reads the witness statement, then signs and fills in every line. No one leaves until all have signed.`,
    notary !== 'none' &&
      `The notary${isEither ? ', if any,' : ''} completes, signs and seals the certificate.`,
  ];
}

function formatAcceptanceStep({ agent, alternateAgent }) {
  const step = `${agent.fullName} must sign the acceptance before acting for you. That can be on a later day.`;
  return alternateAgent ? `${step} So must ${alternateAgent.fullName}, before stepping in.` : step;
}

/**
 * `content` is `{witnessRule, initialsStep, hasHipaaPart, stateSteps, afterwards}`. Only agents are
 * excluded by name: naming every relative would outdate a signed power whenever a person is added.
 */
export function buildPoaSigningGuide(facts, content) {
  const { title, state, officialText, witnessCount, notary } = facts;
  const agentNames = listAgents(facts).map((agent) => agent.fullName);
  const preparationSteps = officialText
    ? [
        `Fill in the form for ${state}, using the official form guide. Sign that form, not these pages.`,
        'Read every notice on the form, and initial or mark each of your choices.',
      ]
    : [
        'Print every page on one side of the paper and read it. To change anything, print a new copy.',
        'Initial the bottom of every numbered page.',
        content.initialsStep,
      ];
  return {
    title: `How to sign your ${title}`,
    summary: formatSummary(facts),
    attendees: listAttendees(facts),
    witnessRule: witnessCount > 0 ? content.witnessRule : null,
    excludedWitnessNames: witnessCount > 0 ? agentNames : [],
    steps: [
      notary !== 'none' &&
        `Choose a notary who is not your relative, and is not ${formatList(agentNames, 'or')}.`,
      ...preparationSteps,
      ...listSigningSteps(facts),
      ...content.stateSteps,
      content.hasHipaaPart &&
        !officialText &&
        'Sign and date the HIPAA Authorization on the last page. It needs no witness or notary.',
    ].filter(Boolean),
    afterwards: [
      facts.isAcceptanceRequired && formatAcceptanceStep(facts),
      ...content.afterwards,
    ].filter(Boolean),
    citation: facts.citation,
  };
}
