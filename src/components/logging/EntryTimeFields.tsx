import type { ReactNode } from 'react';

import { TimeField } from '@/components/fields/TimeField';
import { Row, Select, Text } from '@/design-system';
import { getEarliestEditableDay } from '@/domain/intake/logging-window';
import { formatDayLabel } from '@/domain/time/date-format';
import { listDays } from '@/domain/time/days';
import { useLocale, useToday } from '@/hooks/use-clock';
import type { EntryTimeEditor } from '@/hooks/use-entry-time-editor';

export function EntryTimeFields({ editor }: { editor: EntryTimeEditor }): ReactNode {
  const today = useToday();
  const locale = useLocale();
  const dayOptions = listDays(getEarliestEditableDay(today), today)
    .reverse()
    .map((dayKey) => ({ value: dayKey, label: formatDayLabel(dayKey, today, locale) }));
  return (
    <>
      <Row wrap spaceBetween>
        <Text variant="label">Day</Text>
        <Select
          accessibleName="Day"
          options={dayOptions}
          value={editor.dayKey}
          onChange={editor.setDayKey}
        />
      </Row>
      <TimeField draft={editor.timeDraft} onChange={editor.setTimeDraft} />
    </>
  );
}
