// Amounts have at most three decimals. All arithmetic runs on integer thousandths, so no
// floating-point error reaches a result.
const SCALE = 1000;

export const MAX_AMOUNT = 100_000;
export const MAX_DECIMAL_COUNT = 3;

function toThousandths(amount: number): number {
  return Math.round(amount * SCALE);
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + toThousandths(amount), 0) / SCALE;
}

/** Multiplies two values of at most three decimals and rounds half up to three decimals. */
export function multiplyAmount(amount: number, factor: number): number {
  return Math.round((toThousandths(amount) * toThousandths(factor)) / SCALE) / SCALE;
}

/** Divides two values of at most three decimals and rounds half up to decimalCount decimals. */
export function divideAmount(
  amount: number,
  divisor: number,
  decimalCount: number = MAX_DECIMAL_COUNT,
): number {
  const scale = 10 ** decimalCount;
  return Math.round((toThousandths(amount) * scale) / toThousandths(divisor)) / scale;
}

/** Rounds down, so the result reaches 100 only when total reaches target. */
export function calculatePercent(total: number, target: number): number {
  return Math.floor((toThousandths(total) * 100) / toThousandths(target));
}
