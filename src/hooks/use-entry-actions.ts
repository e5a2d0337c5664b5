import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { formatTypedAmount } from '@/domain/amounts/dose-format';
import { listSupplementLogs } from '@/domain/intake/day-log';
import type { EntryTime, IntakeEntry } from '@/domain/intake/entry';
import { getDefaultEntryTime } from '@/domain/intake/logging-window';
import { getInlineName, getNutrient } from '@/domain/nutrients';
import type { NutrientDose, Supplement } from '@/domain/supplements/supplement';
import { formatDay } from '@/domain/time/date-format';
import { addDays, type DayKey } from '@/domain/time/days';
import { useAppContext } from '@/providers/app-context';
import type { EntryEdit } from '@/services/intake-service';

import { useSnackbar } from './use-snackbar';

interface EntryActions {
  logNutrient(dose: NutrientDose, time: EntryTime): Promise<void>;
  /** Logs to the viewed day. */
  logSupplement(supplement: Supplement): Promise<void>;
  editEntry(entry: IntakeEntry, edit: EntryEdit): Promise<void>;
  moveEntries(entries: readonly IntakeEntry[], time: EntryTime): Promise<void>;
  deleteEntries(entries: readonly IntakeEntry[], description: string): void;
}

function listIds(entries: readonly IntakeEntry[]): string[] {
  return entries.map(({ id }) => id);
}

function formatRepeatSuffix(logCount: number): string {
  if (logCount < 2) return '';
  return logCount === 2 ? ' a second time' : ` ${logCount} times`;
}

/**
 * Changes entries and confirms each commit in the snackbar. A one-tap action first dismisses the
 * previous message, whose Undo would otherwise reverse the wrong action during a slow write.
 */
export function useEntryActions(): EntryActions {
  const { services, clockStore, dayStore } = useAppContext();
  const { intake, device } = services;
  const { showMessage, dismissMessage, runAction } = useSnackbar();

  function formatDaySuffix(dayKey: DayKey): string {
    const { today, locale } = clockStore.getState();
    if (dayKey === today) return '';
    if (dayKey === addDays(today, -1)) return ' for yesterday';
    return ` for ${formatDay(dayKey, 'weekdayMonthDay', locale)}`;
  }

  function confirmLog(description: string, dayKey: DayKey, entries: IntakeEntry[]): void {
    showMessage(`Logged ${description}${formatDaySuffix(dayKey)}`, () =>
      intake.deleteEntries(listIds(entries)),
    );
    impactAsync(ImpactFeedbackStyle.Light).catch(device.reportError);
  }

  return {
    async logNutrient(dose, time) {
      const entries = await intake.logNutrient(dose, time);
      const amountText = formatTypedAmount(dose, clockStore.getState().locale);
      confirmLog(
        `${getInlineName(getNutrient(dose.nutrientId))}, ${amountText}`,
        time.dayKey,
        entries,
      );
    },

    async logSupplement({ id, name }) {
      dismissMessage();
      const time = getDefaultEntryTime(dayStore.getState().viewedDay, device.getNow());
      const entries = await intake.logSupplement(id, time);
      const logCount = listSupplementLogs(dayStore.getState().records.entries, id).length;
      confirmLog(name + formatRepeatSuffix(logCount), time.dayKey, entries);
    },

    async editEntry(entry, edit) {
      await intake.editEntry(entry.id, edit);
      showMessage(`Entry saved${formatDaySuffix((edit.time ?? entry).dayKey)}`);
    },

    async moveEntries(entries, time) {
      await intake.moveEntries(listIds(entries), time);
      showMessage(`Log saved${formatDaySuffix(time.dayKey)}`);
    },

    deleteEntries: (entries, description) =>
      runAction(async () => {
        dismissMessage();
        const deletedEntries = await intake.deleteEntries(listIds(entries));
        showMessage(`Deleted ${description}`, () => intake.restoreEntries(deletedEntries));
      }),
  };
}
