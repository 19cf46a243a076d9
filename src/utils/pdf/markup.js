const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

const serializeValue = (value) => {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (value === false || value === null || value === undefined) return "";
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/** A template tag that escapes every value, except the result of another `markup` template. */
export const markup = (strings, ...values) =>
  new Markup(strings.map((string, index) => string + serializeValue(values[index])).join(""));

/** Returns `text` as a quoted CSS string, with every character but a letter or digit escaped. */
export const quoteCssString = (text) => {
  const escapeCharacter = (character) => `\\${character.codePointAt(0).toString(16)} `;
  return new Markup(`"${text.replace(/[^\p{L}\p{N}]/gu, escapeCharacter)}"`);
};
