import { html } from '../../shared/html';
import { formatJurisdiction } from './jurisdictions';
import { renderUnbreakable } from './page';

/** Blanks that a signer fills in by hand, for use inside a sentence. */
export const TEXT_BLANK = '________________________';
export const DATE_BLANK = 'the ______ day of ________________, 20____';

const VENUE_LABELS = {
  AK: 'Judicial District or Borough of',
  LA: 'Parish of',
  VA: 'City or County of',
};

/** Renders a line to write on, with `caption` under it. */
export function renderField(caption) {
  return html`<div class="field"><div class="caption">${caption}</div></div>`;
}

function renderSignatureField(caption) {
  return html`<div class="field signature"><div class="caption">${caption}</div></div>`;
}

export function renderSignatureLine(caption, { hasDate = true } = {}) {
  return html`<div class="row unbreakable">
    <div class="wide">${renderSignatureField(caption)}</div>
    <div>${hasDate && renderSignatureField('Date')}</div>
  </div>`;
}

/** Renders one column per witness: a signature line, then a line for each of `captions`. */
export function renderWitnessBlock(
  witnessCount,
  captions = ['Printed name', 'Home street address', 'City, state and ZIP code', 'Date'],
) {
  const columns = Array.from({ length: witnessCount }, (_, index) => {
    const signatureField = renderSignatureField(`Signature of Witness ${index + 1}`);
    return html`<div>${signatureField}${captions.map(renderField)}</div>`;
  });
  return html`<div class="row unbreakable">${columns}</div>`;
}

export function renderVenue(region) {
  const countyLine = `${VENUE_LABELS[region] ?? 'County of'} ${TEXT_BLANK}`;
  return html`<p>${formatJurisdiction(region)}${region !== 'DC' && html`<br />${countyLine}`}</p>`;
}

/** Renders the notary's `certificate` text and signature, with space for the seal. */
export function renderNotaryBlock(
  certificate,
  captions = ['Printed name', 'My commission expires'],
) {
  return renderUnbreakable(
    html`<p>${certificate}</p>
      <div class="row">
        <div>${renderSignatureField('Signature of Notary Public')}${captions.map(renderField)}</div>
        <div class="field signature centered">(Seal)</div>
      </div>`,
  );
}
