// File systems and share targets reject some of these, and URIs give `#` and `%` a meaning.
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;
// A file name holds 255 bytes, and a character takes up to 4.
const MAX_PART_LENGTH = 45;

/** Joins `parts`, which may hold a user's text, into a name such as "Will - Ana Ruiz.pdf". */
export function buildFileName(parts, extension) {
  const cleanParts = parts.map((part) => {
    const characters = [...part.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ')];
    return characters.slice(0, MAX_PART_LENGTH).join('').trim();
  });
  return `${cleanParts.filter(Boolean).join(' - ')}.${extension}`;
}
