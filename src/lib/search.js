function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the `items` whose `getText(item)` contains `query`, ignoring case and diacritics. */
export function filterByQuery(items, query, getText) {
  const normalizedQuery = normalizeText(query.trim());
  if (normalizedQuery === '') return items;
  return items.filter((item) => normalizeText(getText(item)).includes(normalizedQuery));
}
