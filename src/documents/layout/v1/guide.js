import { html } from '../../shared/html';
import {
  renderBulletList,
  renderOrderedList,
  renderPage,
  renderTitle,
  renderUnbreakable,
} from './page';

export const SELF_HELP_NOTICE =
  'Heirwell is a self-help tool, not a law firm, and is not a substitute for the advice of an attorney. Its wording is model-drafted from the statutes, and no attorney has reviewed it.';

const GUIDE_FOOTER = { label: 'Signing guide: not part of the document', hasPageNumbers: false };

function renderGuideSection(heading, content) {
  return renderUnbreakable([html`<h2>${heading}</h2>`, content]);
}

function renderWitnessRule({ witnessRule, excludedWitnessNames }) {
  // Semicolons, because a name can hold a comma: "John Hale, Jr."
  const names = excludedWitnessNames.join('; ');
  return renderGuideSection('Who must not witness', [
    names && html`<p><b>${names}</b></p>`,
    html`<p>${witnessRule}</p>`,
  ]);
}

/** Renders the result of a template's `buildSigningGuide` as the first part of its PDF. */
export function renderGuidePart(guide) {
  const sections = [
    renderGuideSection('Who must be there', renderBulletList(guide.attendees)),
    guide.witnessRule && renderWitnessRule(guide),
    renderGuideSection('Sign in this order', renderOrderedList(guide.steps)),
    renderGuideSection('Afterwards', renderBulletList(guide.afterwards)),
  ];
  const body = html`<div class="guide">
    ${renderTitle(guide.title, guide.summary)}
    <p class="notice">
      <b>This guide is not part of the document. Set it aside before you sign.</b>
      ${SELF_HELP_NOTICE}
    </p>
    ${sections}
    <p class="footnote">Signing rules: ${guide.citation}</p>
  </div>`;
  return { name: 'guide', html: renderPage(guide.title, body), footer: GUIDE_FOOTER };
}
