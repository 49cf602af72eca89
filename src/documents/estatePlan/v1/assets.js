import { formatPercent, isAllocationComplete } from '../../../lib/allocations';
import { formatHundredths } from '../../../lib/hundredths';
import { formatMoney } from '../../../lib/money';
import { formatList } from '../../../lib/names';
import { renderUnbreakable } from '../../layout/v1/page';
import { renderFactTable, renderLines } from '../../layout/v1/tables';
import { html } from '../../shared/html';
import { formatUnassignedPercent } from '../../shared/shares';

const ASSET_TYPE_LABELS = {
  real_estate: 'Real estate',
  bank_account: 'Bank account',
  investment: 'Investment',
  retirement_account: 'Retirement account',
  life_insurance: 'Life insurance',
  vehicle: 'Vehicle',
  personal_item: 'Personal item',
  digital: 'Digital asset',
  other: 'Other asset',
};

// In printed order. Only a bequest's shares are binding; the rest record what the planner intends.
const DISPOSITIONS = {
  bequest: {
    heading: 'Given by name in my will',
    explanation: 'You distribute these as my will directs, once debts and expenses are covered.',
    sharesLabel: 'Goes to',
  },
  residue: {
    heading: 'Part of the rest of my estate',
    explanation:
      'No gift names these. They pass with the residue of my estate: under my will or, without one, by law.',
    sharesLabel: 'My wish, which is not binding',
  },
  homestead: {
    heading: 'Protected by Florida’s homestead law',
    explanation:
      'Florida limits who can inherit a home when a spouse or minor child survives. Ask an attorney before you sell or transfer it.',
    sharesLabel: 'My wish, which is not binding',
  },
  beneficiary_designation: {
    heading: 'Paid to a named beneficiary',
    explanation:
      'These skip my will. The form held by each provider decides, and the people on it claim directly with a death certificate.',
    sharesLabel: 'Intended for',
  },
  joint_ownership: {
    heading: 'Owned jointly',
    explanation:
      'These skip my will if a co-owner with a right of survivorship outlives me. Check the deed or account title.',
    sharesLabel: 'Intended for',
  },
  trust: {
    heading: 'Held in a trust',
    explanation: 'These skip my will. The trustee distributes them under the trust’s terms.',
    sharesLabel: 'Intended for',
  },
};

function formatValue({ hundredths, currency }) {
  return formatMoney(formatHundredths(hundredths), currency);
}

/** `formatAmount` receives a decimal string: a percentage by default. */
export function renderShares(shares, people, formatAmount = formatPercent) {
  return shares.map(([personIndex, hundredths], index) => {
    const { fullName, isDeceased } = people[personIndex];
    const amount = formatAmount(formatHundredths(hundredths));
    // Without <bdi>, right-to-left names exchange positions with the amounts between them.
    return [
      index > 0 && '; ',
      html`<bdi>${fullName}</bdi>`,
      isDeceased && ' (deceased)',
      `, ${amount}`,
    ];
  });
}

function renderAssetShares({ shares, disposition }, people) {
  if (shares.length === 0) return 'I have not assigned it to anyone.';
  const assignment = html`${DISPOSITIONS[disposition].sharesLabel}: ${renderShares(shares, people)}.`;
  const allocations = shares.map(([, hundredths]) => ({ percent: formatHundredths(hundredths) }));
  if (isAllocationComplete(allocations)) return assignment;

  const remainder = formatUnassignedPercent(allocations);
  const outcome = disposition === 'bequest' ? 'passes with the rest of my estate' : 'is unassigned';
  return html`${assignment} The other ${remainder} ${outcome}.`;
}

function buildAssetRow(asset, people) {
  return [
    renderLines([
      html`<b>${asset.name}</b>`,
      ASSET_TYPE_LABELS[asset.type],
      asset.value && `About ${formatValue(asset.value)}`,
    ]),
    renderLines([
      renderAssetShares(asset, people),
      asset.institution && `Held at: ${asset.institution}`,
      asset.notes && html`<i class="multiline">My note: ${asset.notes}</i>`,
    ]),
  ];
}

// Currencies are never converted or added together.
function describeTotals(assets) {
  const values = assets.flatMap((asset) => asset.value ?? []);
  if (values.length === 0) return 'No values are shown.';

  const totalsByCurrency = new Map();
  for (const { currency, hundredths } of values) {
    totalsByCurrency.set(currency, (totalsByCurrency.get(currency) ?? 0) + hundredths);
  }
  const totals = [...totalsByCurrency].map(([currency, hundredths]) =>
    formatValue({ hundredths, currency }),
  );
  const caveat = values.length < assets.length ? ', not counting assets without an estimate' : '';
  return `I estimate my share of these assets at ${formatList(totals)}, before debts${caveat}. You will need each one’s value on the date of my death.`;
}

export function renderAssets({ assets, people, hasTruncatedNotes }) {
  const heading = html`<h2>Assets, and how each passes</h2>`;
  if (assets.length === 0) {
    return renderUnbreakable([heading, html`<p>I have listed no assets.</p>`]);
  }

  const introduction = [
    heading,
    html`<p>${describeTotals(assets)}</p>`,
    hasTruncatedNotes && html`<p>A note that ends in “…” continues in my Heirwell account.</p>`,
  ];
  const groups = Object.entries(DISPOSITIONS)
    .map(([disposition, texts]) => ({
      texts,
      members: assets.filter((asset) => asset.disposition === disposition),
    }))
    .filter((group) => group.members.length > 0);
  return groups.map(({ texts, members }, index) =>
    renderFactTable(
      members.map((asset) => buildAssetRow(asset, people)),
      [
        index === 0 && introduction,
        html`<h3>${texts.heading}</h3>
          <p>${texts.explanation}</p>`,
      ],
    ),
  );
}
