import { STATE_NAMES } from '../../../constants/regions';
import { formatPhone } from '../../../lib/contacts';
import { formatLongDate } from '../../../lib/dates';
import { formatList } from '../../../lib/names';
import { renderUnbreakable } from '../../layout/v1/page';
import { describeRelationship } from '../../layout/v1/people';
import { renderFactTable, renderLines } from '../../layout/v1/tables';
import { html } from '../../shared/html';

function formatRoles(roles, { executor, guardian }) {
  const labels = {
    executor,
    alternate_executor: `alternate ${executor}`,
    guardian: `${guardian} of my children`,
    alternate_guardian: `alternate ${guardian} of my children`,
    pet_caretaker: 'caretaker of my pets',
    financial_agent: 'financial agent',
    alternate_financial_agent: 'alternate financial agent',
    healthcare_agent: 'health care agent',
    alternate_healthcare_agent: 'alternate health care agent',
  };
  return `Chosen as ${formatList(roles.map((role) => labels[role]))}.`;
}

function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatContact({ isDeceased, phone, email }) {
  if (isDeceased) return 'Deceased';
  return [phone && formatPhone(phone), email].filter(Boolean).join(' · ') || 'No contact details';
}

function getSortRank({ roles }) {
  if (roles.includes('executor')) return 0;
  return roles.length > 0 ? 1 : 2;
}

export function renderProfile({ dob, region, maritalStatus }) {
  return renderFactTable(
    [
      ['Date of birth', formatLongDate(dob)],
      ['Residence', STATE_NAMES[region] ?? 'Outside the 50 states and DC'],
      ['Marital status', capitalizeText(maritalStatus)],
    ],
    html`<h2>About me</h2>`,
  );
}

export function renderPeople({ people }, terms) {
  const heading = html`<h2>People</h2>`;
  if (people.length === 0) return renderUnbreakable([heading, html`<p>I have listed no one.</p>`]);

  const sortedPeople = [...people].sort(
    (first, second) => getSortRank(first) - getSortRank(second),
  );
  const rows = sortedPeople.map((person) => [
    renderLines([
      html`<b>${person.fullName}</b>`,
      capitalizeText(describeRelationship(person.relationship) ?? ''),
    ]),
    renderLines([
      formatContact(person),
      person.dob && `Born ${formatLongDate(person.dob)}`,
      person.roles.length > 0 && html`<i>${formatRoles(person.roles, terms)}</i>`,
    ]),
  ]);
  return renderFactTable(rows, heading);
}
