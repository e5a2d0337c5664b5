import { router } from 'expo-router';

import type { DayKey } from '@/domain/time/days';

// router.navigate, unlike router.push, opens a screen once when its button is tapped twice.

/** The id parameter that opens an editor for a new record. */
export const NEW_RECORD_ID = 'new';

export function openNutrientDetail(nutrientId: string): void {
  router.navigate(`/nutrient/${nutrientId}`);
}

/** Without nutrientId the sheet offers a picker; without dayKey it logs to the viewed day. */
export function openQuickLog(params: { nutrientId?: string; dayKey?: DayKey } = {}): void {
  router.navigate({ pathname: '/log', params });
}

export function openDayLog(): void {
  router.navigate('/day-log');
}

/** itemId is an entry id or a logGroupId. */
export function openLogEditor(itemId: string, dayKey: DayKey): void {
  router.navigate({ pathname: '/edit-log', params: { itemId, dayKey } });
}

export function openTargetEditor(nutrientId: string): void {
  router.navigate(`/target/${nutrientId}`);
}

export function openSupplementEditor(supplementId: string = NEW_RECORD_ID): void {
  router.navigate({ pathname: '/supplement/[supplementId]', params: { supplementId } });
}

export function openReminderEditor(reminderId: string): void {
  router.navigate({ pathname: '/reminder/[reminderId]', params: { reminderId } });
}

/** targetId is a nutrient id or a supplement id. */
export function openNewReminder(targetId?: string): void {
  router.navigate({ pathname: `/reminder/${NEW_RECORD_ID}`, params: { targetId } });
}
