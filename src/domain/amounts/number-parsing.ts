import { normalizeNumericText } from '../digits';
import type { LocaleSettings } from '../locale';
import { MAX_DECIMAL_COUNT } from './amount';
import { TOO_PRECISE_MESSAGE } from './amount-schema';

export type ParsedNumber =
  | { status: 'empty' }
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; candidates: [asDecimal: number, asThousands: number] }
  | { status: 'invalid'; message: string };

const MAX_TEXT_LENGTH = 20;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const NEGATIVE_SIGN = /^[-\u2212\u2013]\s*/;
const ALLOWED_CHARACTERS = /^[\d.,'\u2019 \u066b\u066c]+$/;
const LONE_MARK_BEFORE_THREE_DIGITS = /^(0*[1-9]\d*)([.,\u066b])(\d{3})$/;
// One separator throughout. Inner groups of two digits allow Indian grouping (1,00,000).
const GROUPED_INTEGER = /^[1-9]\d{0,2}(\D)(?:\d{2,3}\1)*\d{3}$/;

function rejectText(message: string): ParsedNumber {
  return { status: 'invalid', message };
}

/** Splits at the last point or comma, unless that mark repeats and is therefore grouping. */
function splitAtDecimalMark(text: string): [integerText: string, fractionText: string] {
  const markIndex = Math.max(
    ...['.', ',', ARABIC_DECIMAL_SEPARATOR].map((mark) => text.lastIndexOf(mark)),
  );
  const hasDecimalMark = markIndex >= 0 && text.indexOf(text.charAt(markIndex)) === markIndex;
  return hasDecimalMark ? [text.slice(0, markIndex), text.slice(markIndex + 1)] : [text, ''];
}

function parseUnsignedNumber(text: string, locale: LocaleSettings): ParsedNumber {
  if (!ALLOWED_CHARACTERS.test(text)) return rejectText('Use only digits and a decimal mark');
  if (!/\d/.test(text)) return rejectText('Enter a number');
  if (text.length > MAX_TEXT_LENGTH) return rejectText('That number has too many digits');

  const loneMarkMatch = LONE_MARK_BEFORE_THREE_DIGITS.exec(text);
  if (loneMarkMatch) {
    const [, leadingDigits, mark, trailingDigits] = loneMarkMatch;
    const asThousands = Number(`${leadingDigits}${trailingDigits}`);
    const asDecimal = Number(`${leadingDigits}.${trailingDigits}`);
    if (mark === locale.groupingSeparator) return { status: 'valid', value: asThousands };
    if (text.endsWith('0')) return { status: 'ambiguous', candidates: [asDecimal, asThousands] };
  }

  const [integerText, fractionText] = splitAtDecimalMark(text);
  const isIntegerWellFormed = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isIntegerWellFormed || !/^\d*$/.test(fractionText)) {
    return rejectText('Check the spaces, points and commas');
  }
  if (fractionText.replace(/0+$/, '').length > MAX_DECIMAL_COUNT) {
    return rejectText(TOO_PRECISE_MESSAGE);
  }
  return { status: 'valid', value: Number(`0${integerText.replace(/\D/g, '')}.${fractionText}`) };
}

/** Parses a typed number in full. The caller validates its range. */
export function parseNumber(input: string, locale: LocaleSettings): ParsedNumber {
  const text = normalizeNumericText(input);
  if (text === '') return { status: 'empty' };

  const parsed = parseUnsignedNumber(text.replace(NEGATIVE_SIGN, ''), locale);
  if (!NEGATIVE_SIGN.test(text)) return parsed;
  if (parsed.status === 'valid') return { status: 'valid', value: -parsed.value };
  // No field accepts a negative value, so its magnitude is not worth a question.
  if (parsed.status === 'ambiguous') return { status: 'valid', value: -parsed.candidates[0] };
  return parsed;
}
