import { useCallback } from 'react';

import type { Dose } from '@/domain/amounts/dose';
import type { IntakeEntry, IntakeRecords } from '@/domain/intake/entry';
import { addDays, type DayKey } from '@/domain/time/days';

import { useToday } from './use-clock';
import { useServices } from './use-services';
import { NO_TOPICS, useStoredQuery } from './use-stored-query';

const RECORD_TOPICS = ['entries', 'externalIntakes', 'syncState'] as const;
const AMOUNT_TOPICS = ['entries', 'externalIntakes'] as const;
const ENTRY_TOPICS = ['entries'] as const;
const EXTERNAL_TOPICS = ['externalIntakes'] as const;

interface LoadedRecords extends IntakeRecords {
  /** The lastDay that these records belong to. It lags the argument while a query is running. */
  lastDay: DayKey;
}

export function useIntakeRecords(firstDay: DayKey, lastDay: DayKey): LoadedRecords | undefined {
  const { intake } = useServices();
  const query = useCallback(
    async () => ({ lastDay, ...(await intake.loadRecords(firstDay, lastDay)) }),
    [intake, firstDay, lastDay],
  );
  return useStoredQuery(RECORD_TOPICS, query);
}

export function useEarliestDay(): DayKey | null {
  return useStoredQuery(AMOUNT_TOPICS, useServices().intake.loadEarliestDay) ?? null;
}

export function useRecentDoses(nutrientId: string): Dose[] {
  const { intake } = useServices();
  const query = useCallback(() => intake.loadRecentDoses(nutrientId), [intake, nutrientId]);
  return useStoredQuery(NO_TOPICS, query) ?? [];
}

/** For a sheet's preview. It ignores commits to entries, so the sheet's own save is not counted twice. */
export function useDaySnapshot(dayKey: DayKey): IntakeRecords | undefined {
  const { intake } = useServices();
  const query = useCallback(() => intake.loadRecords(dayKey, dayKey), [intake, dayKey]);
  return useStoredQuery(EXTERNAL_TOPICS, query);
}

/** A change of time zone can move today back by two days at most. */
export function useEntriesAfterToday(): readonly IntakeEntry[] {
  const { intake } = useServices();
  const today = useToday();
  const query = useCallback(
    () => intake.loadRecords(addDays(today, 1), addDays(today, 2)),
    [intake, today],
  );
  return useStoredQuery(ENTRY_TOPICS, query)?.entries ?? [];
}
