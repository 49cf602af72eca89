import { html } from '../../shared/html';
import { STYLES } from './styles';

export const INITIALS_FOOTER = { label: 'Initials __________', hasPageNumbers: true };

/** Returns a complete HTML document as a string. */
export function renderPage(title, body) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}

export function renderTitle(title, subtitle) {
  return html`<h1>${title}</h1>
    <p class="subtitle">${subtitle}</p>`;
}

export function renderUnbreakable(content) {
  return html`<div class="unbreakable">${content}</div>`;
}

function renderListItems(items) {
  return items.filter(Boolean).map((item) => html`<li>${item}</li>`);
}

/** Omits falsy `items`. */
export function renderBulletList(items) {
  return html`<ul>
    ${renderListItems(items)}
  </ul>`;
}

/** Omits falsy `items`. `markerType` is the `type` attribute of the list: "1" or "a". */
export function renderOrderedList(items, markerType = '1') {
  return html`<ol type="${markerType}">
    ${renderListItems(items)}
  </ol>`;
}
