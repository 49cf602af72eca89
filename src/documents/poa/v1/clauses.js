import { renderOrderedList, renderUnbreakable } from '../../layout/v1/page';
import { formatPersonDetails } from '../../layout/v1/people';
import { renderSignatureLine } from '../../layout/v1/signatures';
import { html } from '../../shared/html';

export function listAgents({ agent, alternateAgent }) {
  return [agent, alternateAgent].filter(Boolean);
}

export function renderAgent(agent) {
  return html`<b>${agent.fullName}</b>${formatPersonDetails(agent)}`;
}

/** Renders `text` beside a line for the principal's initials. */
export function renderInitialedText(text) {
  return html`<div class="initialed unbreakable">
    <div class="initials"><div class="caption">My initials</div></div>
    <p>${text}</p>
  </div>`;
}

/**
 * Kansas (§ 58-652) and Missouri (§ 404.705) make a power durable only if it says that it is, and
 * that it survives both disability and doubt about the principal's death.
 */
export function renderStatutoryDurability({ agentTitle }) {
  const text = `This is a durable power of attorney. The authority of my ${agentTitle} shall not terminate if I become disabled or incapacitated, or if it later becomes uncertain whether I am dead or alive.`;
  return html`<b>${text.toUpperCase()}</b>`;
}

export function buildDivorceSection({ agentTitle }) {
  return {
    title: 'Divorce or separation',
    text: `If my ${agentTitle} is my spouse or registered partner, that person’s authority ends when, after I sign this document, either of us files an action for divorce, dissolution, annulment or legal separation, or a court grants one in an action already pending.`,
  };
}

export function buildConstructionSections({ state }) {
  return [
    {
      title: 'Governing law',
      text: `The law of ${state} governs this document. I intend it to be honored in every other state and country. A reference to a statute includes its amendments and successors.`,
    },
    {
      title: 'Severability',
      text: 'If any part of this document is invalid or cannot be carried out, the rest remains in effect. Headings are only for convenience, and any blank space at the foot of a page is intentional.',
    },
  ];
}

/** Renders numbered `statements` over a signature line for the agent and for any alternate. */
export function renderAcceptanceBlock(facts, { heading, introduction, statements }) {
  const { agent, agentTitle } = facts;
  const signatureLines = listAgents(facts).map((person) => {
    const role = person === agent ? agentTitle : `successor ${agentTitle}`;
    return renderSignatureLine(`Signature of ${person.fullName}, ${role}`);
  });
  return renderUnbreakable([
    html`<h2>${heading}</h2>`,
    html`<p>${introduction}</p>`,
    renderOrderedList(statements),
    signatureLines,
  ]);
}
