import { formatPhone } from '../../../lib/contacts';

/** Returns "my sibling" or "an organization", and null for the relationship `other`. */
export function describeRelationship(relationship) {
  if (relationship === 'other') return null;
  return relationship === 'charity' ? 'an organization' : `my ${relationship}`;
}

/** Returns the parenthesis that follows a name, with its leading space, or '' without details. */
export function formatPersonDetails({ relationship, birthYear, phone }) {
  const details = [
    describeRelationship(relationship),
    birthYear && `born in ${birthYear}`,
    phone && `telephone ${formatPhone(phone)}`,
  ].filter(Boolean);
  return details.length > 0 ? ` (${details.join('; ')})` : '';
}

/** Returns "Ana Ruiz (my sibling)". The parenthesis needs no closing comma in a sentence. */
export function describePerson(person) {
  return person.fullName + formatPersonDetails(person);
}
