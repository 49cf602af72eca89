import { renderOrderedList, renderUnbreakable } from '../../layout/v1/page';
import {
  DATE_BLANK,
  renderNotaryBlock,
  renderVenue,
  renderWitnessBlock,
  TEXT_BLANK,
} from '../../layout/v1/signatures';
import { html } from '../../shared/html';
import { describePerjuryDeclaration, renderTestatorSignature, WITNESS_COUNT } from './execution';

const WITNESS_NAMES = `${TEXT_BLANK} and ${TEXT_BLANK}`;
const FLORIDA_IDENTIFICATION = `who ☐ is personally known to me or ☐ has produced ${TEXT_BLANK} as identification`;

// N.M. Stat. § 45-2-504 recites these in addition to the uniform form's facts.
const NEW_MEXICO_FACTS = [
  `The testator read the will before signing it, and it clearly and accurately expresses the
    testator’s wishes. The testator was mentally capable of disposing of an estate by will and acted
    under no duress, menace or fraud.`,
  'We swear or affirm all of this under penalty of perjury.',
];

// The union of the facts that the states' statutory forms recite.
function listExecutionFacts({ region, rules }) {
  // Only the uniform form qualifies the witnesses' statement of age and capacity.
  const subject =
    rules.selfProof === 'joint_affidavit'
      ? 'To the best of each witness’s knowledge, the testator'
      : 'The testator';
  // Mich. Comp. Laws § 700.2504 has its own test of capacity.
  const capacity =
    region === 'MI'
      ? 'had sufficient mental capacity to make the will'
      : 'was of sound and disposing mind and memory';
  return [
    `The testator showed the instrument to the witnesses, declared to them that it is the testator’s
      last will and testament, and asked each of them to sign it as a witness.`,
    `The testator willingly signed and executed it at its end, on its date, in the presence of both
      witnesses together, as a free and voluntary act and deed for the purposes expressed in it.`,
    `Each witness then signed it as a witness, at the testator’s request, in the conscious presence,
      sight and hearing of the testator and of the other witness.`,
    `${subject} was then 18 years of age or older, ${capacity}, and was under no constraint or
      undue influence.`,
    `Each witness was then 18 years of age or older and competent, and the testator and the
      witnesses knew one another’s identity.`,
    ...(region === 'NM' ? NEW_MEXICO_FACTS : []),
  ];
}

function describeJointJurat({ legalName }) {
  return `Subscribed, sworn to and acknowledged before me by ${legalName}, the testator, and
    subscribed and sworn to before me by ${WITNESS_NAMES}, the witnesses, on ${DATE_BLANK}.`;
}

/**
 * The self-proofs that follow the will as a separate act, keyed by `selfProof` in stateRules.json.
 * A form with `describeCertificate` is notarized. The other kinds (attestation, notarial_testament
 * and none) add nothing after the will's own signatures.
 */
export const SELF_PROOF_FORMS = {
  joint_affidavit: {
    title: 'Self-Proving Affidavit',
    isSignedByTestator: true,
    describeOpening: ({ legalName }) => `We, ${legalName}, the testator, and ${WITNESS_NAMES}, the
      witnesses, whose names are signed to the foregoing instrument, being first duly sworn, declare
      to the undersigned officer that:`,
    listFacts: listExecutionFacts,
    describeCertificate: describeJointJurat,
  },
  officer_certificate: {
    title: 'Self-Proving Affidavit',
    isSignedByTestator: true,
    describeOpening: ({
      legalName,
    }) => `Before me, the undersigned authority, on this day personally
      appeared ${legalName}, ${WITNESS_NAMES}, known to me to be the testator and the witnesses,
      respectively, whose names are subscribed to the foregoing instrument. I duly swore all three.
      The testator declared to me, and to the witnesses in my presence, that the instrument is the
      testator’s last will and testament, willingly made and executed as the testator’s free act and
      deed for the purposes expressed in it. Each witness stated to me on oath, in the presence and
      hearing of the testator, that:`,
    listFacts: listExecutionFacts,
    describeCertificate: describeJointJurat,
  },
  witness_affidavit: {
    title: 'Self-Proving Affidavit of Witnesses',
    isSignedByTestator: false,
    describeOpening: ({ legalName }) => `We, ${WITNESS_NAMES}, are the attesting witnesses to the
      foregoing instrument, the original of which is before us. At the request of ${legalName}, the
      testator, each of us, being duly sworn, states that:`,
    listFacts: (will) => [
      ...listExecutionFacts(will),
      `The testator appeared to understand the instrument and its language, was in all respects
        competent to make a will, and was not under any restraint.`,
    ],
    describeCertificate: () => `Severally subscribed and sworn to before me by ${WITNESS_NAMES}, the
      witnesses, on ${DATE_BLANK}.`,
  },
  florida_affidavit: {
    title: 'Self-Proving Affidavit',
    isSignedByTestator: true,
    describeOpening: ({ legalName }) => `I, ${legalName}, declare to the officer taking my
      acknowledgment, and to the subscribing witnesses, that I signed this instrument as my will. We,
      ${WITNESS_NAMES}, the witnesses, have been sworn by that officer and declare on our oaths
      that:`,
    listFacts: () => [
      'The testator declared the instrument to be the testator’s will and signed it in our presence.',
      'We each signed it as a witness in the presence of the testator and of each other.',
    ],
    describeCertificate: ({ legalName }) => `Acknowledged and subscribed before me by means of
      ☐ physical presence or ☐ online notarization by the testator, ${legalName},
      ${FLORIDA_IDENTIFICATION}; and sworn to and subscribed before me by means of ☐ physical
      presence or ☐ online notarization by the witnesses, ${TEXT_BLANK}, ${FLORIDA_IDENTIFICATION},
      and ${TEXT_BLANK}, ${FLORIDA_IDENTIFICATION}. Subscribed by me in the presence of the testator
      and the subscribing witnesses, all on ${DATE_BLANK}.`,
  },
  // N.H. Rev. Stat. § 551:2-a prescribes this wording exactly.
  new_hampshire_acknowledgment: {
    title: 'Self-Proving Affidavit',
    isSignedByTestator: true,
    describeOpening: ({ legalName }) => `The foregoing instrument was acknowledged before me this
      ${TEXT_BLANK} (day) by ${legalName}, the testator; ${WITNESS_NAMES}, the witnesses, who under
      oath do swear as follows:`,
    listFacts: () => [
      `The testator signed the instrument as the testator’s will or expressly directed another to
        sign for the testator.`,
      'This was the testator’s free and voluntary act for the purposes expressed in the will.',
      `Each witness signed at the request of the testator, in the testator’s presence, and in the
        presence of the other witness.`,
      `To the best of my knowledge, at the time of the signing the testator was at least 18 years of
        age, or if under 18 years was a married person, and was of sane mind and under no constraint
        or undue influence.`,
    ],
    describeCertificate: () => `Official capacity of the officer signing below:  ${TEXT_BLANK}`,
  },
  joint_declaration: {
    title: 'Self-Proving Declaration',
    isSignedByTestator: true,
    describeOpening: ({ legalName }) => `We, ${legalName}, the undersigned testator, and the
      undersigned witnesses, whose names are signed to the foregoing instrument, declare that:`,
    listFacts: listExecutionFacts,
  },
  witness_declaration: {
    title: 'Self-Proving Declaration of Witnesses',
    isSignedByTestator: false,
    describeOpening: ({ legalName }) => `We, ${WITNESS_NAMES}, are the attesting witnesses to the
      foregoing instrument. At the request of ${legalName}, the testator, we declare that:`,
    listFacts: listExecutionFacts,
  },
};

export function renderSelfProof(will) {
  const { legalName, region, rules } = will;
  const form = SELF_PROOF_FORMS[rules.selfProof];
  if (!form) return null;

  const facts = form.listFacts(will);
  const isNotarized = Boolean(form.describeCertificate);
  const unswornClosing = `${describePerjuryDeclaration(region)} Signed on ${DATE_BLANK}, at
    ${TEXT_BLANK} (city and state).`;
  return renderUnbreakable([
    html`<h2 class="centered">${form.title}</h2>`,
    html`<p class="centered">Will of ${legalName} · ${rules.selfProofCitation}</p>`,
    isNotarized && renderVenue(region),
    html`<p>${form.describeOpening(will)}</p>`,
    renderOrderedList(facts.slice(0, -1)),
    // A wide font can push the form past one page. The last fact then moves with the signatures.
    renderUnbreakable([
      html`<ol class="continued" start="${facts.length}">
        <li>${facts.at(-1)}</li>
      </ol>`,
      !isNotarized && html`<p>${unswornClosing}</p>`,
      form.isSignedByTestator && renderTestatorSignature(legalName),
      renderWitnessBlock(
        WITNESS_COUNT,
        form.isSignedByTestator ? [] : ['Printed name', 'Home address'],
      ),
      isNotarized && renderNotaryBlock(form.describeCertificate(will)),
    ]),
  ]);
}
