import type { Dose } from '../amounts/dose';
import { addMilliseconds } from '../health/time-range';
import type { IntakeEntry } from '../intake/entry';
import type { LabelUnit, NutrientForm } from '../nutrients';
import type { Supplement } from '../supplements/supplement';
import type { DayKey } from '../time/days';
import type { TimeOfDay } from '../time/time-of-day';
import { MILLISECONDS_PER_MINUTE } from '../time/time-zone';

export interface Reminder {
  id: string;
  targetType: 'nutrient' | 'supplement';
  targetId: string;
  /** amount, typedAmount and typedUnit are all null or all set. */
  amount: number | null;
  typedAmount: number | null;
  typedUnit: LabelUnit | null;
  form: NutrientForm | null;
  kind: 'daily' | 'weekly' | 'once';
  /** ISO weekdays: 1 is Monday and 7 is Sunday. Empty unless kind is weekly. */
  weekdays: number[];
  time: TimeOfDay;
  /** null unless kind is once. */
  date: DayKey | null;
  enabled: boolean;
  /** The request identifiers as of the last save. Scheduling derives them and never reads this. */
  notificationIds: string[];
}

export type ReminderTarget = Pick<Reminder, 'targetType' | 'targetId'>;
export type ReminderSchedule = Pick<Reminder, 'kind' | 'weekdays' | 'time' | 'date'>;

export interface ReminderInput extends ReminderTarget, ReminderSchedule {
  /** Ignored for a supplement. */
  dose: Dose | null;
}

export interface Snooze {
  reminderId: string;
  /** UTC timestamp in Date.toISOString() format. */
  fireAt: string;
}

export const SNOOZE_MINUTES = 15;

export function getReminderDose({
  amount,
  typedAmount,
  typedUnit,
  form,
}: Pick<Reminder, keyof Dose>): Dose | null {
  if (amount === null || typedAmount === null || typedUnit === null) return null;
  return { amount, typedAmount, typedUnit, form };
}

export function isTargetDeleted(
  { targetType, targetId }: ReminderTarget,
  supplements: readonly Supplement[],
): boolean {
  return targetType === 'supplement' && !supplements.some(({ id }) => id === targetId);
}

/** An ingredient does not match a nutrient target: the reminder is for a separate dose. */
export function matchesTarget(
  entry: IntakeEntry,
  { targetType, targetId }: ReminderTarget,
): boolean {
  return targetType === 'supplement'
    ? entry.supplementId === targetId
    : entry.supplementId === null && entry.nutrientId === targetId;
}

export function createSnooze(reminderId: string, snoozedAt: string): Snooze {
  const fireAt = addMilliseconds(snoozedAt, SNOOZE_MINUTES * MILLISECONDS_PER_MINUTE);
  return { reminderId, fireAt };
}
