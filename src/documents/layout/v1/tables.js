import { html } from '../../shared/html';
import { renderUnbreakable } from './page';

/**
 * Renders `rows` of `[label, value]` and omits falsy rows. Each row is a block, not a `<tr>`, which
 * iOS splits across pages. `introduction` shares a page with the first row.
 */
export function renderFactTable(rows, introduction = null) {
  const blocks = rows.filter(Boolean).map(([label, value], index) =>
    renderUnbreakable([
      index === 0 && introduction,
      html`<div class="row fact">
        <div>${label}</div>
        <div class="wide">${value}</div>
      </div>`,
    ]),
  );
  return html`<div class="facts">${blocks}</div>`;
}

/** Renders each truthy value of `lines` on a line of its own. */
export function renderLines(lines) {
  return lines.filter(Boolean).map((line) => html`<div>${line}</div>`);
}
