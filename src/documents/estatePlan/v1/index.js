import { formatMoney } from '../../../lib/money';
import { SELF_HELP_NOTICE } from '../../layout/v1/guide';
import { renderPage, renderTitle, renderUnbreakable } from '../../layout/v1/page';
import { renderFactTable } from '../../layout/v1/tables';
import { html } from '../../shared/html';
import { getWillTerms } from '../../will/v1/terms';
import { renderShares, renderAssets } from './assets';
import { renderChecklist } from './checklist';
import { describeWillAuthority, renderDocuments } from './documents';
import { renderPeople, renderProfile } from './people';

const TITLE = 'Estate Plan';
const FOOTER = { label: 'Estate plan: private, and not a legal document', hasPageNumbers: true };

const DONATION_WISHES = {
  agent_decides: 'My health care agent decides.',
  yes: 'I want to be a donor.',
  no: 'I do not want to be a donor.',
};

function renderOtherGifts({ people, cashGifts, petCareAmount, residuaryShares, contingentShares }) {
  return renderFactTable(
    [
      cashGifts.length > 0 && ['Cash gifts', renderShares(cashGifts, people, formatMoney)],
      petCareAmount && ['For the care of my pets', formatMoney(petCareAmount)],
      residuaryShares.length > 0 && [
        'The rest of my estate',
        renderShares(residuaryShares, people),
      ],
      contingentShares.length > 0 && ['If that gift fails', renderShares(contingentShares, people)],
    ],
    html`<h2>Other gifts in my will</h2>`,
  );
}

function renderWishes({ funeralWishes, organDonation }) {
  return renderFactTable(
    [
      ['Funeral', html`<div class="multiline">${funeralWishes ?? 'None recorded.'}</div>`],
      ['Organ donation', DONATION_WISHES[organDonation] ?? 'None recorded.'],
    ],
    html`<h2>My wishes</h2>`,
  );
}

function renderParts(input) {
  const { legalName, region, executorMessage } = input;
  const terms = getWillTerms(region);
  const body = [
    renderTitle(TITLE, `of ${legalName}: a guide for my ${terms.executor}`),
    html`<p class="notice">
      <b>This guide is not a will, and it changes no document.</b> ${describeWillAuthority(input)}
      Keep it private, and do not file it with a court.
    </p>`,
    executorMessage &&
      renderUnbreakable(
        html`<h2>A message from me</h2>
          <blockquote>${executorMessage}</blockquote>`,
      ),
    renderProfile(input),
    renderDocuments(input),
    renderWishes(input),
    renderPeople(input, terms),
    renderAssets(input),
    renderOtherGifts(input),
    renderUnbreakable([renderChecklist(input), html`<p class="footnote">${SELF_HELP_NOTICE}</p>`]),
  ];
  return [{ name: 'estate_plan', html: renderPage(TITLE, body), footer: FOOTER }];
}

// A signed page that lists gifts could be offered to a court as a will or codicil.
function buildSigningGuide({ region }) {
  const { executor } = getWillTerms(region);
  return {
    title: 'What to do with your estate plan',
    summary: 'Don’t sign it. It’s a guide, and needs no witness or notary.',
    attendees: [],
    witnessRule: null,
    excludedWitnessNames: [],
    steps: [
      'Print it and keep it with your signed will, but don’t staple or clip them together.',
      `Tell your ${executor} where it is. Share it only with people you trust.`,
    ],
    afterwards: ['When your plan changes, print a new copy and shred the old one.'],
    citation: null,
  };
}

export const estatePlanTemplateV1 = { renderParts, buildSigningGuide };
