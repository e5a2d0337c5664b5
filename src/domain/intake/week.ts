import { divideAmount, sumAmounts } from '../amounts/amount';
import type { Nutrient } from '../nutrients';
import { calculateTarget, type TargetSettings } from '../targets/target';
import { addDays, listDays, type DayKey } from '../time/days';
import { filterRecordsByDay, type IntakeRecords } from './entry';
import { calculateProgress, type NutrientProgress } from './progress';

export const DAYS_PER_WEEK = 7;

export interface WeekDay {
  dayKey: DayKey;
  progress: NutrientProgress;
}

export interface WeekSummary {
  days: WeekDay[];
  /** Total ÷ 7. Days with nothing logged count as 0, so a weekly dose averages correctly. */
  dailyAverage: number;
  hitDayCount: number;
  unloggedDayCount: number;
}

export function getFirstDayOfWeek(lastDay: DayKey): DayKey {
  return addDays(lastDay, 1 - DAYS_PER_WEEK);
}

/** Keeps one decimal from 10 up, two from 1 up, and three below 1. */
function calculateDailyAverage(weekTotal: number): number {
  if (weekTotal >= 10 * DAYS_PER_WEEK) return divideAmount(weekTotal, DAYS_PER_WEEK, 1);
  return divideAmount(weekTotal, DAYS_PER_WEEK, weekTotal >= DAYS_PER_WEEK ? 2 : 3);
}

/** Summarises the seven days that end on lastDay, each against that day's own target. */
export function summarizeWeek(
  nutrient: Nutrient,
  settings: TargetSettings,
  records: IntakeRecords,
  lastDay: DayKey,
): WeekSummary {
  const days = listDays(getFirstDayOfWeek(lastDay), lastDay).map((dayKey) => {
    const target = calculateTarget(nutrient, settings, dayKey);
    return { dayKey, progress: calculateProgress(target, filterRecordsByDay(records, dayKey)) };
  });
  return {
    days,
    dailyAverage: calculateDailyAverage(sumAmounts(days.map(({ progress }) => progress.total))),
    hitDayCount: days.filter(({ progress }) => progress.isHit).length,
    unloggedDayCount: days.filter(({ progress }) => progress.total === 0).length,
  };
}
