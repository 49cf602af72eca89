function splitWords(name) {
  return name.trim().split(/\s+/);
}

export function getFirstName(fullName) {
  return splitWords(fullName)[0];
}

/** Returns the name for use in a sentence: a person's first name, or a charity's whole name. */
export function getShortName({ fullName, relationship }) {
  return relationship === 'charity' ? fullName : getFirstName(fullName);
}

export function getInitials(fullName) {
  const letters = splitWords(fullName).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}

/** Joins `items` as English prose: "A", "A and B", "A, B and C". Hermes lacks Intl.ListFormat. */
export function formatList(items, conjunction = 'and') {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}
