import { STATE_NAMES } from '../../../constants/regions';
import { formatLongDate } from '../../../lib/dates';
import { renderBulletList, renderPage, renderTitle, renderUnbreakable } from '../../layout/v1/page';
import { renderFactTable } from '../../layout/v1/tables';
import { html } from '../../shared/html';
import { renderAgent } from './clauses';

const TITLE = 'Official Form Guide';
const FOOTER = { label: 'Official form guide: not a power of attorney', hasPageNumbers: true };

export function formatPowerTitles(textsByPower, powers) {
  return powers.map((power) => textsByPower[power].title).join('; ') || 'None';
}

function formatStart({ effectiveCondition, effectiveDate }) {
  if (effectiveCondition === 'on_date') return `On ${formatLongDate(effectiveDate)}`;
  return effectiveCondition === 'immediately' ? 'When I sign' : 'Only if I become incapacitated';
}

function renderSource({ state, title, officialText }) {
  const instruction =
    officialText.kind === 'form'
      ? `The ${title} is free to copy. Print its current text from this address, or look up the statute if the page has moved.`
      : `The law of ${state} prescribes notices, but no complete form. Get a form written for ${state} from a legal aid office, a law library or an attorney, and check its notices against the free official text at this address.`;
  return renderUnbreakable([
    html`<h2>1. Get the form</h2>
      <p>${instruction}</p>`,
    renderFactTable([
      ['Form', title],
      ['Statute', officialText.citation],
      ['Official text', html`<a href="${officialText.url}">${officialText.url}</a>`],
    ]),
  ]);
}

function renderAnswers(facts, answerRows) {
  const { legalName, agent, alternateAgent, agentTitle, instructions } = facts;
  const introduction = html`<h2>2. Enter your answers</h2>
    <p>The form may use different words, and will ask for each person’s address.</p>`;
  return renderFactTable(
    [
      ['Principal (you)', html`<b>${legalName}</b>`],
      [`Your ${agentTitle}`, renderAgent(agent)],
      ['Successor or alternate', alternateAgent ? renderAgent(alternateAgent) : 'None'],
      ['When it starts', formatStart(facts)],
      ...answerRows,
      [
        'Special instructions',
        instructions ? html`<div class="multiline">${instructions}</div>` : 'None',
      ],
    ],
    introduction,
  );
}

/** `answerRows` are `[label, value]` pairs, and `notes` are the state form's pitfalls. */
export function renderOfficialFormPart(facts, { answerRows, notes }) {
  const body = [
    renderTitle(TITLE, `${STATE_NAMES[facts.region]} ${facts.title}`),
    html`<p class="notice">
      <b>This guide is not a power of attorney. Do not sign it.</b> The law of ${facts.state}
      prescribes its own wording, and a look-alike may be void. Copy your answers onto a form that
      has the official wording, and sign that form.
    </p>`,
    renderSource(facts),
    renderAnswers(facts, answerRows),
    renderUnbreakable([html`<h2>3. Check these points</h2>`, renderBulletList(notes)]),
  ];
  return { name: 'official_form_guide', html: renderPage(TITLE, body), footer: FOOTER };
}
