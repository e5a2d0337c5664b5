import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { IntakeRecords } from '@/domain/intake/entry';
import { calculateProgress, type NutrientProgress } from '@/domain/intake/progress';
import type { Target } from '@/domain/targets/target';
import type { DayKey } from '@/domain/time/days';
import { useAppContext } from '@/providers/app-context';

import { useTargets } from './use-profile';
import { useSnackbar } from './use-snackbar';

export function useViewedDay(): DayKey {
  return useStore(useAppContext().dayStore, (state) => state.viewedDay);
}

export function useViewedDayRecords(): IntakeRecords {
  return useStore(useAppContext().dayStore, (state) => state.records);
}

export function useViewedDayProgress(): NutrientProgress[] {
  const targets = useTargets(useViewedDay());
  const records = useViewedDayRecords();
  return useMemo(
    () => targets.map((target) => calculateProgress(target, records)),
    [targets, records],
  );
}

/** Renders its caller only when this nutrient's figures change. */
export function useTargetProgress(target: Target): NutrientProgress {
  return useStore(
    useAppContext().dayStore,
    useShallow((state) => calculateProgress(target, state.records)),
  );
}

export function useStepDay(): (dayCount: number) => void {
  const stepDay = useStore(useAppContext().dayStore, (state) => state.stepDay);
  const { runAction } = useSnackbar();
  return (dayCount) => runAction(() => stepDay(dayCount), 'Could not load that day. Try again.');
}
