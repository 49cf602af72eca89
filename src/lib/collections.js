export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/** Sorts by code unit, so the order is the same on every device and in every locale. */
export function sortById(items) {
  return [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
}
