const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }

  toString() {
    return this.markup;
  }
}

function serializeValue(value) {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === false || value === null) return '';
  if (typeof value === 'string' || Number.isFinite(value)) {
    return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
  }
  throw new TypeError(`html cannot interpolate a value of type ${typeof value}`);
}

/**
 * Tagged template that escapes every value except another `html` fragment. Arrays are
 * concatenated, and false and null print nothing. undefined throws, because it is a missing fact.
 */
export function html(strings, ...values) {
  const markup = values.map((value, index) => serializeValue(value) + strings[index + 1]);
  return new HtmlFragment(strings[0] + markup.join(''));
}
