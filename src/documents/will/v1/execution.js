import { formatJurisdiction } from '../../layout/v1/jurisdictions';
import {
  DATE_BLANK,
  renderNotaryBlock,
  renderSignatureLine,
  renderWitnessBlock,
  TEXT_BLANK,
} from '../../layout/v1/signatures';
import { html } from '../../shared/html';

export const WITNESS_COUNT = 2;

export function renderTestatorSignature(legalName) {
  return renderSignatureLine(`${legalName}, Testator`, { hasDate: false });
}

export function describePerjuryDeclaration(region) {
  return `Each of us declares under penalty of perjury under the laws of the
    ${formatJurisdiction(region)} that the foregoing is true and correct.`;
}

// The ceremony is the strictest of any state's: publication, request, and everyone signing in the
// presence of everyone else. It therefore satisfies each of them.
function renderAttestedExecution({ legalName, region, rules }) {
  const testimonium = `I, ${legalName}, declare to the witnesses below that this instrument is my
    will, and I ask them to witness it. I sign it willingly, in their presence, on ${DATE_BLANK}, at
    ${TEXT_BLANK} (city and state).`;
  const attestation = `On the date written above, ${legalName}, the testator, declared to us that
    this instrument is the testator’s will, signed it in our presence while we were both present,
    and asked us to witness it. We understand that it is the testator’s will. We now sign as
    witnesses in the presence of the testator and of each other. We believe that the testator is at
    least 18 years old, is of sound mind and memory, and acts freely, under no duress, menace, fraud
    or undue influence. Each of us is at least 18 years old, is competent to be a witness, and is
    given nothing by this will.
    ${rules.selfProof === 'attestation' ? describePerjuryDeclaration(region) : ''}`;
  return [
    html`<h2>Signature</h2>
      <p>${testimonium}</p>`,
    renderTestatorSignature(legalName),
    html`<h2>Attestation of Witnesses</h2>
      <p>${attestation}</p>`,
    renderWitnessBlock(WITNESS_COUNT),
  ];
}

// La. Code Civ. Proc. art. 2887 makes a testament self-proving only with a declaration
// substantially similar to its own, so the first sentence of `attestation` tracks it.
function renderNotarialExecution({ legalName }) {
  const testimonium = `In the presence of the notary and the two competent witnesses below, I,
    ${legalName}, declare that this instrument is my testament. I have signed it at the end and on
    each separate page, in the Parish of ${TEXT_BLANK}, State of Louisiana, on ${DATE_BLANK}.`;
  const attestation = `In our presence the testator, ${legalName}, has declared or signified that
    this instrument is the testator’s testament and has signed it at the end and on each separate
    page. In the presence of the testator and of each other, we, the notary and the two witnesses,
    have subscribed our names on ${DATE_BLANK}.`;
  return [
    html`<h2>Signature</h2>
      <p>${testimonium}</p>`,
    renderTestatorSignature(legalName),
    html`<h2>Declaration of the Notary and Witnesses</h2>`,
    html`<p>${attestation}</p>`,
    renderWitnessBlock(WITNESS_COUNT, ['Printed name', 'Home address']),
    renderNotaryBlock(null, ['Printed name', 'Notary identification or bar roll number']),
  ];
}

export function renderExecution(will) {
  const isNotarial = will.rules.selfProof === 'notarial_testament';
  return isNotarial ? renderNotarialExecution(will) : renderAttestedExecution(will);
}
