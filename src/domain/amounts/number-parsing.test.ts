import { AR_EG, DE_CH, DE_DE, EN_US, FR_FR, NUMBER_FORMAT_LOCALES } from '../../../test/locales';
import { parseNumber } from './number-parsing';

function expectInEveryLocale(text, expected) {
  for (const locale of NUMBER_FORMAT_LOCALES) expect(parseNumber(text, locale)).toEqual(expected);
}

describe('in every locale', () => {
  test.each([
    ['1,51', 1.51],
    ['1.51', 1.51],
    ['.5', 0.5],
    [',500', 0.5],
    ['5.', 5],
    ['007', 7],
    ['0,125', 0.125],
    ['0.250', 0.25],
    ['1.5000', 1.5],
    ['2 500', 2500],
    ['2\u00a0500,5', 2500.5],
    ["2'500.5", 2500.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,00,000', 100_000],
    ['1.000.000', 1_000_000],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
    ['٢٬٥٠٠', 2500],
    ['۱۲۵', 125],
    ['१२.५', 12.5],
    ['\u200f12', 12],
    ['\u202a12\u202c', 12],
    ['\u206612\u2069', 12],
  ])('%j is %d', (text, value) => {
    expectInEveryLocale(text, { status: 'valid', value });
  });

  test.each(['', '  '])('%j is empty', (text) => {
    expectInEveryLocale(text, { status: 'empty' });
  });

  test.each([
    '1.5x',
    '1e3',
    '0x10',
    '1/2',
    '1½',
    '10³',
    '400¹',
    '1₂',
    '①',
    '1-2',
    '50%',
    'Infinity',
  ])('%j is rejected for its characters', (text) => {
    expectInEveryLocale(text, { status: 'invalid', message: 'Use only digits and a decimal mark' });
  });

  test.each(['1..5', '1.2.3', '1,5.2', '1 5', '1, 5', '1,000,5', '0 500'])(
    '%j is rejected for its separators',
    (text) => {
      expectInEveryLocale(text, {
        status: 'invalid',
        message: 'Check the spaces, points and commas',
      });
    },
  );

  test.each([
    ['.', 'Enter a number'],
    ['1,2345', 'Use at most 3 decimals'],
    ['9'.repeat(21), 'That number has too many digits'],
  ])('%j is rejected with "%s"', (text, message) => {
    expectInEveryLocale(text, { status: 'invalid', message });
  });
});

describe('a single mark before three digits', () => {
  test.each([
    { text: '2,500', locale: EN_US, value: 2500 },
    { text: '1,125', locale: EN_US, value: 1125 },
    { text: '1.125', locale: EN_US, value: 1.125 },
    { text: '2.500', locale: DE_DE, value: 2500 },
    { text: '1,125', locale: DE_DE, value: 1.125 },
    { text: '1.125', locale: FR_FR, value: 1.125 },
    { text: '١٫١٢٥', locale: AR_EG, value: 1.125 },
  ])('$text in $locale.languageTag is $value', ({ text, locale, value }) => {
    expect(parseNumber(text, locale)).toEqual({ status: 'valid', value });
  });

  test.each([
    { text: '5,000', locale: DE_DE, candidates: [5, 5000] },
    { text: '1.250', locale: EN_US, candidates: [1.25, 1250] },
    { text: '2,500', locale: FR_FR, candidates: [2.5, 2500] },
    { text: '20.000', locale: DE_CH, candidates: [20, 20_000] },
    { text: '٥٫٠٠٠', locale: AR_EG, candidates: [5, 5000] },
  ])('$text in $locale.languageTag is ambiguous', ({ text, locale, candidates }) => {
    expect(parseNumber(text, locale)).toEqual({ status: 'ambiguous', candidates });
  });
});
