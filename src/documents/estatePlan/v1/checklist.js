import { OTHER_REGION } from '../../../constants/regions';
import { html } from '../../shared/html';

function listTasksByPeriod({ region, assets, organDonation }) {
  const isDomestic = region !== OTHER_REGION;
  const hasNonprobateAsset = assets.some(({ disposition }) =>
    ['beneficiary_designation', 'joint_ownership', 'trust'].includes(disposition),
  );
  return {
    'The first days': [
      organDonation === 'yes' && 'Tell the hospital at once that I chose to be an organ donor.',
      'Make sure that any children, other dependents and pets are cared for.',
      'Tell my family, and read my wishes in this guide before you arrange the funeral.',
      'Lock my home and vehicles, and keep their insurance and utilities in force.',
      'Tell my financial agent, if any, to stop acting. A power of attorney ends at my death.',
    ],
    'The first two weeks': [
      'Order about ten certified copies of the death certificate. The funeral home can help.',
      'Find the signed original of my will, if any, and don’t remove its staples. Ask the probate court where I lived how soon it must be filed: some allow only ten days.',
      'Ask the court or a probate attorney how to be appointed, and whether a simpler procedure for small estates applies. Banks will want the court’s papers.',
      `Notify ${isDomestic ? 'Social Security' : 'any agency that paid me benefits'}, my employer, and my pension plans and insurers.`,
      hasNonprobateAsset &&
        'Contact the provider, co-owner or trustee of each asset that skips my will.',
    ],
    'The first months': [
      `Once you are appointed, ${isDomestic ? 'get a tax ID number for the estate from the IRS and ' : ''}open an estate bank account. Keep its money apart from yours, and keep every receipt.`,
      'Forward my mail, and search it and my last tax return for assets and debts not listed here.',
      'Notify my banks and the credit bureaus, and cancel my cards and subscriptions. Ask each online service for access; don’t sign in as me.',
      'Notify creditors as the court directs. Pay debts from the estate, in the order that the law sets.',
      'File my last income tax return, and any return that the estate owes.',
      'Distribute nothing until debts and taxes are covered. Get a signed receipt for each gift.',
    ],
  };
}

function renderTask(task) {
  return html`<p class="task">${task}</p>`;
}

export function renderChecklist(input) {
  const periods = Object.entries(listTasksByPeriod(input)).map(([period, tasks]) => [
    html`<h3>${period}</h3>`,
    tasks.filter(Boolean).map(renderTask),
  ]);
  return [html`<h2>Checklist for the first weeks</h2>`, periods];
}
