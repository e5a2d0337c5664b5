import type { ExternalIntake } from '../intake/entry';
import { toDayKey } from '../time/days';
import type { ExternalSample } from './sample';

type IntakeIdentity = Pick<ExternalIntake, 'dayKey' | 'nutrientId' | 'sourceName'>;

function getIntakeKey({ dayKey, nutrientId, sourceName }: IntakeIdentity): string {
  return `${dayKey}/${nutrientId}/${sourceName}`;
}

/** Rounds half up to three decimals. Rounding to nine first removes floating-point error. */
function roundTotal(total: number): number {
  return Math.round(Math.round(total * 1e9) / 1e6) / 1000;
}

/** Sums samples by nutrient, source and the local day of their start, then rounds each sum once. */
export function sumExternalSamples(
  samples: readonly ExternalSample[],
  fetchedAt: string,
): ExternalIntake[] {
  const intakesByKey = new Map<string, ExternalIntake>();
  for (const { nutrientId, amount, takenAt, sourceName } of samples) {
    if (!Number.isFinite(amount) || amount <= 0) continue;
    const identity = { dayKey: toDayKey(new Date(takenAt)), nutrientId, sourceName };
    const key = getIntakeKey(identity);
    const subtotal = intakesByKey.get(key)?.amount ?? 0;
    intakesByKey.set(key, { ...identity, amount: subtotal + amount, fetchedAt });
  }
  return [...intakesByKey.values()]
    .map((intake) => ({ ...intake, amount: roundTotal(intake.amount) }))
    .filter(({ amount }) => amount > 0);
}

/** Ignores order and fetchedAt. */
export function haveSameAmounts(
  left: readonly ExternalIntake[],
  right: readonly ExternalIntake[],
): boolean {
  const amountsByKey = new Map(left.map((intake) => [getIntakeKey(intake), intake.amount]));
  return (
    left.length === right.length &&
    right.every((intake) => amountsByKey.get(getIntakeKey(intake)) === intake.amount)
  );
}
