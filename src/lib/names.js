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

// From the shortest to the most specific.
const NAME_FORMATTERS = [
  getShortName,
  ({ fullName }) => fullName,
  ({ fullName, relationship }) => `${fullName} (${relationship})`,
  ({ fullName, dob }) => (dob ? `${fullName} (${dob.slice(0, 4)})` : fullName),
];

/** Maps each id of `people` to the shortest name that distinguishes that person from the others. */
export function indexDistinctNames(people) {
  const namesById = new Map();
  let ambiguousPeople = people;
  for (const formatName of NAME_FORMATTERS) {
    for (const person of ambiguousPeople) namesById.set(person.id, formatName(person));
    const names = ambiguousPeople.map(({ id }) => namesById.get(id).toLowerCase());
    ambiguousPeople = ambiguousPeople.filter(
      (person, index) => names.indexOf(names[index]) !== names.lastIndexOf(names[index]),
    );
  }
  return namesById;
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
