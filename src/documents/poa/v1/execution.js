import { renderUnbreakable } from '../../layout/v1/page';
import {
  DATE_BLANK,
  renderNotaryBlock,
  renderSignatureLine,
  renderVenue,
  renderWitnessBlock,
  TEXT_BLANK,
} from '../../layout/v1/signatures';
import { html } from '../../shared/html';

/** Renders the principal's signature and, where the state has witnesses, theirs. */
export function renderSignatures({ legalName, witnesses, witnessCount }, witnessParagraphs) {
  return [
    renderSignatureLine(`Signature of ${legalName}, principal`),
    witnessCount > 0 && [
      html`<h2>
        Statement of
        ${witnessCount === 1 ? 'Witness' : 'Each Witness'}${witnesses === 'alternative' && ' (not needed with a notary)'}
      </h2>`,
      witnessParagraphs.map((paragraph) => html`<p>${paragraph}</p>`),
      renderWitnessBlock(witnessCount),
    ],
  ];
}

/** Names the form of appearance and of identification, which Fla. Stat. § 117.05 demands. */
export function formatAcknowledgment({ legalName, title }) {
  return `On ${DATE_BLANK}, ${legalName} appeared before me by means of physical presence, and is ☐ personally known to me or ☐ produced ${TEXT_BLANK} as identification. That person signed this ${title} in my presence and acknowledged executing it voluntarily, as a free act and deed, for the purposes stated in it.`;
}

export function renderNotaryCertificate({ region, notary }, certificate) {
  return renderUnbreakable([
    html`<h2>Certificate of Notary Public</h2>`,
    notary === 'alternative' &&
      html`<p>
        <i>This certificate may be used in place of witnesses, or in addition to them.</i>
      </p>`,
    renderVenue(region),
    renderNotaryBlock(certificate),
  ]);
}
