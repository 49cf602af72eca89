import { OTHER_REGION } from '../../../constants/regions';
import { formatLongDate } from '../../../lib/dates';
import { renderFactTable, renderLines } from '../../layout/v1/tables';
import { html } from '../../shared/html';

const DOCUMENT_TITLES = {
  will: 'Last will and testament',
  poa_financial: 'Financial power of attorney',
  poa_healthcare: 'Health care power of attorney',
};

const UNSIGNED_STATUSES = {
  not_started: 'None made with Heirwell. Look for one among my papers.',
  draft: 'Started, but not finished. No signing is recorded.',
  ready: 'Prepared, but no signing is recorded.',
  outdated: 'Prepared before my latest changes. No signing is recorded.',
};

function listStatusLines({ status, signedCopy }) {
  if (!signedCopy) return [UNSIGNED_STATUSES[status]];
  return [
    `Signed on ${formatLongDate(signedCopy.signedOn)}.`,
    html`<b>Signed original:</b> ${signedCopy.originalLocation ?? 'location not recorded'}`,
    !signedCopy.isCurrent && 'My plan may have changed since then. The signed paper governs.',
  ];
}

export function renderDocuments({ documents }) {
  return renderFactTable(
    documents.map((document) => [
      html`<b>${DOCUMENT_TITLES[document.type]}</b>`,
      renderLines(listStatusLines(document)),
    ]),
    html`<h2>My documents</h2>`,
  );
}

/** Returns how far the gifts and roles in the guide can be relied on. */
export function describeWillAuthority({ documents, region }) {
  const { signedCopy } = documents.find((document) => document.type === 'will');
  if (!signedCopy) {
    return `No signed will is recorded. Unless you find one, ${region === OTHER_REGION ? 'local' : 'state'} law decides who inherits and who settles my estate, and what follows shows only my wishes.`;
  }
  return signedCopy.isCurrent
    ? 'If it differs from a signed document, the signed document governs.'
    : 'My plan may have changed since I signed my will. Where they differ, follow the signed will.';
}
