import { formatPercent, FULL_SHARE, sumShares } from '../../../lib/allocations';
import { formatList } from '../../../lib/names';
import { describePerson } from '../../layout/v1/people';

export function formatTitleCase(text) {
  return text.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

/** Separates with semicolons when a name holds a comma, so that "Jr." is not read as a person. */
export function formatNames(people) {
  const names = people.map(({ fullName, birthYear }) =>
    birthYear ? `${fullName} (born in ${birthYear})` : fullName,
  );
  if (names.length <= 2 || !names.some((name) => name.includes(','))) return formatList(names);
  return `${names.slice(0, -1).join('; ')}; and ${names.at(-1)}`;
}

/** Adds a period unless `text` already ends with one, as "John Hale, Jr." does. */
export function endSentence(text) {
  return text.endsWith('.') ? text : `${text}.`;
}

/** Punctuates `phrases` as the items of one sentence: "a;", "b; and", "c." */
export function punctuateItems(phrases) {
  return phrases.map((phrase, index) => {
    if (index === phrases.length - 1) return endSentence(phrase);
    return index === phrases.length - 2 ? `${phrase}; and` : `${phrase};`;
  });
}

export function describeShare({ person, percent }) {
  return `${formatPercent(percent)} to ${describePerson(person)}`;
}

/** Returns the `text` and `items` of a section that completes `opening` with who takes the whole. */
export function describeWholeGift(opening, shares) {
  if (shares.length === 1) {
    return { text: endSentence(`${opening} to ${describePerson(shares[0].person)}`) };
  }
  const roundingNote =
    sumShares(shares) === FULL_SHARE ? '' : ', which are rounded and together dispose of the whole';
  return {
    text: `${opening} in these proportions${roundingNote}:`,
    items: punctuateItems(shares.map(describeShare)),
    isUnbreakable: true,
  };
}
