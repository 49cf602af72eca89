import { createFinding } from './findings';

function normalizeName(name) {
  return name
    .normalize()
    .toLowerCase()
    .replace(/[\s.,]+/g, '');
}

/** Returns `listNamesakes(item)`: the other `items` whose `getName` result reads the same. */
export function indexNamesakes(items, getName) {
  const itemsByName = new Map();
  for (const item of items) {
    const name = normalizeName(getName(item));
    if (!itemsByName.has(name)) itemsByName.set(name, []);
    itemsByName.get(name).push(item);
  }
  return (item) => itemsByName.get(normalizeName(getName(item))).filter(({ id }) => id !== item.id);
}

/** Returns a function that lists the living people who fit a person's name and relationship too. */
function indexConfusablePeople({ beneficiaries }) {
  const listNamesakes = indexNamesakes(beneficiaries, (person) => person.fullName);
  // The relationship `other` is not printed, so it distinguishes no one.
  return (person) =>
    listNamesakes(person).filter(
      (namesake) =>
        !namesake.isDeceased && ['other', namesake.relationship].includes(person.relationship),
    );
}

function getBirthYear({ dob }) {
  return dob ? dob.slice(0, 4) : null;
}

/** Returns what a document prints to identify each of `people`. `birthYear` is null unless needed. */
export function identifyPeople(people, plan) {
  const listConfusablePeople = indexConfusablePeople(plan);
  return people.map((person) => ({
    id: person.id,
    fullName: person.fullName,
    relationship: person.relationship,
    birthYear: listConfusablePeople(person).length > 0 ? getBirthYear(person) : null,
  }));
}

/** Checks that `identifyPeople` distinguishes each of `people` from everyone else in `plan`. */
export function checkIdentities(people, plan) {
  const listConfusablePeople = indexConfusablePeople(plan);
  const isAmbiguous = (person) =>
    listConfusablePeople(person).some(
      (namesake) => !person.dob || getBirthYear(namesake) === getBirthYear(person),
    );
  // One finding at a time, because renaming one person also clears the namesake's finding.
  const person = people.find((candidate) => !candidate.isDeceased && isAmbiguous(candidate));
  if (!person) return [];
  const params = { name: person.fullName };
  const fix = { beneficiaryId: person.id };
  return [createFinding('name_ambiguous', { variant: 'person', params, fix })];
}
