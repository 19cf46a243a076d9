// Zero-width and direction marks, which come along with a value copied from an address book.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export const cleanTypedValue = (text) =>
  text.normalize("NFKC").replace(INVISIBLE_CHARACTERS, "").trim();
