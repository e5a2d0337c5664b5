// Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar digits, as numeric keypads emit them.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Trims text, removes direction marks, and maps full-width and non-Latin digits to ASCII. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u061c\u200b-\u200f]/g, '')
    .replace(/[^ -~]/g, toAsciiDigit)
    .trim();
}
