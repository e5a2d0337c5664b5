import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { groupIntoLogItems } from '@/domain/intake/day-log';
import type { DayKey } from '@/domain/time/days';
import { useDaySnapshot } from '@/hooks/use-intake-queries';

import { EditEntrySheet } from './EditEntrySheet';
import { MoveLogSheet } from './MoveLogSheet';

/** Opens the sheet that fits itemId, which is an entry id or a logGroupId. */
export function LogEditor({ itemId, dayKey }: { itemId: string; dayKey: DayKey }): ReactNode {
  const records = useDaySnapshot(dayKey);
  if (!records) return null;

  const entry = records.entries.find(({ id }) => id === itemId);
  if (entry) return <EditEntrySheet entry={entry} />;

  const item = groupIntoLogItems(records.entries).find(({ id }) => id === itemId);
  return item ? <MoveLogSheet item={item} /> : <NotFoundScreen />;
}
