import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value || value === 0 ? escapeHtml(value) : '';
}

/** A template tag that escapes every value except nested templates. Read the result's `text`. */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));

export function renderSvg({ viewBox, paths }) {
  const elements = paths.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0, transform = 'scale(1)' }) =>
      html`<path
        d="${d}"
        fill="${fill}"
        stroke="${stroke}"
        stroke-width="${strokeWidth}"
        transform="${transform}"
      />`,
  );
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="${viewBox}"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    ${elements}
  </svg>`;
}
