// Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar digits, as numeric keypads emit them.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// Excludes superscript, subscript and circled digits, because NFKC would turn "10³" into "103".
const NORMALIZABLE_TEXT = /[^\u00b2\u00b3\u00b9\u2070-\u2089\u2460-\u24ff]+/g;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Trims text, removes direction marks, and maps full-width and non-Latin digits to ASCII. */
export function normalizeNumericText(text: string): string {
  return text
    .replace(NORMALIZABLE_TEXT, (segment) => segment.normalize('NFKC'))
    .replace(DIRECTION_MARKS, '')
    .replace(/[^ -~]/g, toAsciiDigit)
    .trim();
}
