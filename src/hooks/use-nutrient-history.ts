import { useState } from 'react';

import { filterRecordsByDay, type IntakeRecords } from '@/domain/intake/entry';
import {
  DAYS_PER_WEEK,
  getFirstDayOfWeek,
  summarizeWeek,
  type WeekDay,
  type WeekSummary,
} from '@/domain/intake/week';
import type { Nutrient } from '@/domain/nutrients';
import { addDays, type DayKey } from '@/domain/time/days';

import { useToday } from './use-clock';
import { useIntakeRecords } from './use-intake-queries';
import { useTargetSettings } from './use-profile';
import { useServices } from './use-services';
import { useViewedDay } from './use-viewed-day';

export interface NutrientHistory {
  week: WeekSummary;
  lastDay: DayKey;
  selected: WeekDay;
  selectedRecords: IntakeRecords;
  selectDay(dayKey: DayKey): void;
  stepWeek(weekCount: number): void;
}

/** Starts at the week that ends on the viewed day. Returns null until that week has loaded. */
export function useNutrientHistory(nutrient: Nutrient): NutrientHistory | null {
  const { health } = useServices();
  const today = useToday();
  const viewedDay = useViewedDay();
  const settings = useTargetSettings();
  const [steppedLastDay, setSteppedLastDay] = useState<DayKey | null>(null);
  const [pressedDay, setPressedDay] = useState<DayKey | null>(null);
  const requestedLastDay = steppedLastDay ?? viewedDay;
  const records = useIntakeRecords(getFirstDayOfWeek(requestedLastDay), requestedLastDay);
  if (!records) return null;

  const week = summarizeWeek(nutrient, settings, records, records.lastDay);
  const selected = week.days.find(({ dayKey }) => dayKey === pressedDay) ?? week.days.at(-1);
  if (!selected) return null;

  return {
    week,
    lastDay: records.lastDay,
    selected,
    selectedRecords: filterRecordsByDay(records, selected.dayKey),
    selectDay: setPressedDay,
    stepWeek(weekCount) {
      const steppedDay = addDays(requestedLastDay, weekCount * DAYS_PER_WEEK);
      const lastDay = steppedDay > today ? today : steppedDay;
      setSteppedLastDay(lastDay);
      void health.refreshExternalIntakes(getFirstDayOfWeek(lastDay), lastDay);
    },
  };
}
