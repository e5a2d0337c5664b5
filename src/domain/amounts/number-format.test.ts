import { DE_CH, DE_DE, EN_US, FR_FR } from '../../../test/locales';
import { formatEditableNumber, formatNumber } from './number-format';

test.each([
  [0, '0', EN_US],
  [0.003, '0.003', EN_US],
  [999, '999', EN_US],
  [1_234_567.125, '1,234,567.125', EN_US],
  [1250.5, '1.250,5', DE_DE],
  [1250.5, '1\u202f250,5', FR_FR],
  [1250.5, '1’250.5', DE_CH],
])('formatNumber writes %d as %s', (value, expected, locale) => {
  expect(formatNumber(value, locale)).toBe(expected);
});

test('formatEditableNumber omits grouping', () => {
  expect(formatEditableNumber(1250.5, DE_DE)).toBe('1250,5');
});
