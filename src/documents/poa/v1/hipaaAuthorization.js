import { formatList } from '../../../lib/names';
import { renderPage, renderTitle, renderUnbreakable } from '../../layout/v1/page';
import { describePerson } from '../../layout/v1/people';
import { renderSignatureLine } from '../../layout/v1/signatures';
import { html } from '../../shared/html';
import { listAgents } from './clauses';

const TITLE = 'HIPAA Authorization';

/**
 * Renders a release that works before the agent's authority starts. It is a part of its own
 * because 45 C.F.R. § 164.508(b)(3) forbids combining an authorization with another document.
 */
export function renderHipaaPart(facts, { information, purpose }) {
  const { legalName, title } = facts;
  const recipients = formatList(listAgents(facts).map(describePerson), 'or');
  const paragraphs = Object.entries({
    'Who may disclose': `I, ${legalName}, authorize every physician, hospital, pharmacy, health plan and other covered entity that treats me or pays for my care, at any time, to disclose the information described below, under 45 C.F.R. § 164.508.`,
    'Who may receive': `The information may be given to ${recipients}, whom I have named in my ${title}.`,
    Information: information,
    Purpose: `The disclosure is at my request, ${purpose}.`,
    Duration:
      'This authorization takes effect when I sign it, is not affected by my later incapacity, and expires one year after my death. It ends sooner for a person whose appointment I revoke, or whose appointment is ended by an action for divorce or separation.',
    Revocation:
      'I may revoke this authorization at any time by giving written notice to the provider or plan. Revocation does not affect a disclosure already made in reliance on it.',
    'No conditions':
      'No provider or plan may make my treatment, payment, enrollment or eligibility for benefits depend on whether I sign this authorization.',
    Redisclosure:
      'I understand that a person who receives the information may disclose it again, and that federal privacy rules may then no longer protect it.',
    Copies:
      'A copy of this authorization is as effective as the original. I am entitled to a copy.',
  }).map(([heading, text]) => html`<p><b>${heading}.</b> ${text}</p>`);

  const body = renderUnbreakable([
    renderTitle(TITLE, `Release of the health information of ${legalName}`),
    paragraphs,
    renderSignatureLine(`Signature of ${legalName}`),
  ]);
  const footer = { label: `${TITLE}: a separate document`, hasPageNumbers: false };
  return { name: 'hipaa', html: renderPage(TITLE, body), footer };
}
