import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { groupIntoLogItems } from '@/domain/intake/day-log';
import { getNutrient } from '@/domain/nutrients';
import { formatList } from '@/domain/text';
import { formatDay } from '@/domain/time/date-format';
import { useLocale } from '@/hooks/use-clock';
import { useEntriesAfterToday } from '@/hooks/use-intake-queries';

/** After travel west over midnight, recent doses are on a later day. Hiding them invites a second dose. */
export function LaterDayNotice(): ReactNode {
  const locale = useLocale();
  const items = groupIntoLogItems(useEntriesAfterToday());
  if (!items[0]) return null;
  const names = items.map(
    ({ supplementName, entries }) => supplementName ?? getNutrient(entries[0].nutrientId).name,
  );
  return (
    <Notice
      icon="time"
      title={`Already logged for ${formatDay(items[0].dayKey, 'weekdayMonthDay', locale)}`}
      message={`Before your date moved back, you logged ${formatList([...new Set(names)])}.`}
    />
  );
}
