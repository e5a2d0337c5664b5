import { divideAmount, multiplyAmount, sumAmounts } from './amount';
import { amountSchema } from './amount-schema';

test('sumAmounts accumulates no floating-point error', () => {
  expect(sumAmounts(Array(1000).fill(0.1))).toBe(100);
});

test.each([
  [1.1, 3, 3.3],
  [1.005, 0.5, 0.503],
  [0.001, 0.5, 0.001],
  [0.001, 0.499, 0],
  [99_999.999, 1700, 169_999_998.3],
])('multiplyAmount(%d, %d) is %d', (amount, factor, expected) => {
  expect(multiplyAmount(amount, factor)).toBe(expected);
});

test.each([
  [15, 0.025, 3, 600],
  [400, 1.7, 3, 235.294],
  [2.01, 2, 2, 1.01],
])('divideAmount(%d, %d, %d) is %d', (amount, divisor, decimalCount, expected) => {
  expect(divideAmount(amount, divisor, decimalCount)).toBe(expected);
});

test.each([0.001, 1.005, 99_999.999, 100_000])('amountSchema accepts %d', (amount) => {
  expect(amountSchema.safeParse(amount).success).toBe(true);
});

test.each([0, -5, 0.0001, 100_000.001, NaN, Infinity, '5'])('amountSchema rejects %p', (amount) => {
  expect(amountSchema.safeParse(amount).success).toBe(false);
});
