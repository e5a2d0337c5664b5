import type { NutrientProgress } from './progress';

const MIN_TARGET_POSITION = 0.35;
const SCALE_BREAK_POSITION = 0.39;
const HEADROOM_FACTOR = 1.25;

/** Fractions of the gauge's width, from 0 to 1. */
export interface GaugePositions {
  total: number;
  target: number;
  /** 0 when there is no limit. */
  limit: number;
  /** Set when the scale is compressed above the target. */
  scaleBreak: number | null;
}

/**
 * The scale is linear unless that would put the target too close to zero to read, as a limit of
 * 2,000 does to a target of 75. The part above the target is then compressed.
 */
export function calculateGaugePositions({ total, target }: NutrientProgress): GaugePositions {
  const limitAmount = target.limit?.amount ?? 0;
  // A very large total fills the bar instead of stretching the scale, which would merge the marks.
  const visibleTotal = Math.min(total, Math.max(target.amount, limitAmount) * HEADROOM_FACTOR);
  const maxAmount = Math.max(visibleTotal, limitAmount, target.amount * HEADROOM_FACTOR);
  const isCompressed = target.amount / maxAmount < MIN_TARGET_POSITION;
  const targetPosition = isCompressed ? MIN_TARGET_POSITION : target.amount / maxAmount;

  function getPosition(amount: number): number {
    if (amount <= target.amount) return (amount / target.amount) * targetPosition;
    const excessFraction = (amount - target.amount) / (maxAmount - target.amount);
    return targetPosition + excessFraction * (1 - targetPosition);
  }

  return {
    total: getPosition(visibleTotal),
    target: targetPosition,
    limit: getPosition(limitAmount),
    scaleBreak: isCompressed ? SCALE_BREAK_POSITION : null,
  };
}
