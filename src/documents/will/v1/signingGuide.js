import { formatStateName } from '../../layout/v1/jurisdictions';
import { SELF_PROOF_FORMS } from './selfProof';
import { STATE_NOTES } from './stateNotes';

const PRINT_STEP =
  'Print every page on one side of the paper and read it through. A stranger should be able to tell who each person is and which property each gift means. If anything is wrong or unclear, fix it in Heirwell and print again.';
const GATHER_STEP =
  'Gather everyone in one room, in person, with a pen. No one leaves until everyone has signed.';
const WITNESSES =
  'Two witnesses, 18 or older, who get nothing from you and are not your relatives.';

const NOTARIAL_CEREMONY = {
  requirement: 'sign every page before a notary and two witnesses',
  attendees: [
    'You, with photo ID.',
    `${WITNESSES} Each must be able to see and to sign their name.`,
    'A Louisiana notary: required. Without one the testament is void.',
  ],
  steps: [
    PRINT_STEP,
    GATHER_STEP,
    'Say aloud to the notary and both witnesses: “This is my testament.”',
    'While they watch, sign your full name at the foot of every page. Initials are not enough.',
    'Fill in the parish and the date under “Signature”, and sign your full name there too.',
    'Both witnesses and the notary date and sign their declaration while you all watch.',
  ],
};

function describeSelfProofStep(form) {
  const signers = form.isSignedByTestator ? 'you and both witnesses' : 'both witnesses';
  return form.describeCertificate
    ? `The will itself is now signed. If a notary is there, ${signers} take an oath and sign the “${form.title}”. If not, leave it blank; you can all do it before a notary later.`
    : `Last, ${signers} date and sign the “${form.title}”.`;
}

function buildAttestedCeremony({ region, rules }) {
  const form = SELF_PROOF_FORMS[rules.selfProof];
  const attendees = form?.describeCertificate
    ? [
        'You, the person making this will.',
        WITNESSES,
        `A notary in ${formatStateName(region)}: optional. Only the affidavit needs a notary. It spares your witnesses a trip to court, but the will is valid without it. Everyone brings photo ID.`,
      ]
    : ['You, the person making this will.', `${WITNESSES} No notary is needed.`];
  const steps = [
    PRINT_STEP,
    GATHER_STEP,
    'Say aloud to both witnesses: “This is my will, and I ask you to witness it.”',
    'While both watch, initial the foot of every page. Then fill in the date and place under “Signature” and sign your name in full. Do not stop partway.',
    'Each witness signs under “Attestation of Witnesses” and adds their address and the date, while you and the other witness watch.',
  ];
  return {
    requirement: 'sign with two witnesses',
    attendees,
    steps: form ? [...steps, describeSelfProofStep(form)] : steps,
  };
}

function describeWitnessRule({ region, rules, terms }) {
  const roles = rules.selfProof === 'notarial_testament' ? 'a witness or the notary' : 'a witness';
  const rule = `No one named in your ${terms.will} should be ${roles}, and neither should their spouse or relatives.`;
  // Ariz. Rev. Stat. § 14-2505 disqualifies the witness instead of voiding the gift.
  if (region === 'AZ') return `${rule} In Arizona that can void the whole will.`;
  return rules.penalizesInterestedWitness
    ? `${rule} In ${formatStateName(region)} a witness can lose what you leave them.`
    : `${rule} A witness who stands to gain invites a challenge.`;
}

function listExcludedWitnessNames({ people, deceasedChildren }) {
  const livingIndividuals = people.filter(
    (person) => person.relationship !== 'charity' && !deceasedChildren.includes(person),
  );
  return [...new Set(livingIndividuals.map((person) => person.fullName))];
}

export function buildWillSigningGuide(will) {
  const { region, rules, terms } = will;
  const { requirement, attendees, steps } =
    rules.selfProof === 'notarial_testament' ? NOTARIAL_CEREMONY : buildAttestedCeremony(will);
  return {
    title: `How to sign your ${terms.will}`,
    summary: `In ${formatStateName(region)}: ${requirement}.`,
    attendees,
    witnessRule: describeWitnessRule(will),
    excludedWitnessNames: listExcludedWitnessNames(will),
    steps,
    afterwards: [
      'Sign only one original. Staple its pages once, and never remove the staples or write on it again.',
      `Keep it somewhere safe and tell your ${terms.executor} where. A court needs the paper, not a PDF.`,
      `Make a new ${terms.will} after a marriage, divorce, birth, death or move to another state.`,
      ...(STATE_NOTES[region] ?? []),
    ],
    citation: [rules.executionCitation, rules.selfProofCitation].filter(Boolean).join('; '),
  };
}
