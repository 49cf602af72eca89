// Digit groups that are not secrets: a phone number, a date, a range of years, a ZIP+4 code.
const PUBLIC_NUMBER_PATTERN =
  /^(\+.*|(1[ -])?\d{3}[ -]\d{3}[ -]\d{4}|\d{4}-\d\d-\d\d|\d\d-\d\d-\d{4}|(19|20)\d\d[ -]\d{4}|\d{5}-\d{4})$/;
const LONG_NUMBER_PATTERN = /\+?\d([ -]?\d){7,}/g;
const PRIVATE_KEY_PATTERN = /\b(?=[a-z]*\d)[a-z\d]{50,}\b/i;

// A BIP-39 phrase has at least 12 words of 3 to 8 letters. Its word list lacks these frequent
// words, so one of them marks a run as prose.
const PROSE_WORD_PATTERN = /\b(the|and|for|with|are|was|not|but|his|her|our|from|them|their)\b/gi;
const RECOVERY_PHRASE_PATTERN = /\b([a-z]{3,8},?\s+(\d{1,2}[.)]?\s*)?){11}[a-z]{3,8}\b/i;

/** Returns whether `text` seems to hold an account number, SSN, private key or recovery phrase. */
export function containsSecret(text) {
  const longNumbers = text.match(LONG_NUMBER_PATTERN) ?? [];
  return (
    longNumbers.some((number) => !PUBLIC_NUMBER_PATTERN.test(number)) ||
    PRIVATE_KEY_PATTERN.test(text) ||
    RECOVERY_PHRASE_PATTERN.test(text.replace(PROSE_WORD_PATTERN, '.'))
  );
}
