const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return String(value ?? '').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** Template tag that escapes every value except the results of other `html` templates. */
export const html = (strings, ...values) =>
  new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
