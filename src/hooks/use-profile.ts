import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Nutrient } from '@/domain/nutrients';
import type { ThemePreference } from '@/domain/targets/profile';
import {
  calculateTarget,
  calculateTargets,
  type Target,
  type TargetSettings,
} from '@/domain/targets/target';
import type { DayKey } from '@/domain/time/days';
import { useAppContext } from '@/providers/app-context';

export function useHasProfile(): boolean {
  return useStore(useAppContext().dataStore, (state) => state.targetSettings !== null);
}

export function useThemePreference(): ThemePreference {
  return useStore(useAppContext().dataStore, (state) => state.launchFlags.theme);
}

/** For screens that are mounted only while a profile exists. */
export function useTargetSettings(): TargetSettings {
  const settings = useStore(useAppContext().dataStore, (state) => state.targetSettings);
  if (!settings) throw new Error('useTargetSettings was called without a stored profile');
  return settings;
}

export function useTargets(dayKey: DayKey): Target[] {
  const settings = useTargetSettings();
  return useMemo(() => calculateTargets(settings, dayKey), [settings, dayKey]);
}

export function useTarget(nutrient: Nutrient, dayKey: DayKey): Target {
  return calculateTarget(nutrient, useTargetSettings(), dayKey);
}
