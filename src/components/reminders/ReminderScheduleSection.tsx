import type { ReactNode } from 'react';

import { DateField } from '@/components/fields/DateField';
import { TimeField } from '@/components/fields/TimeField';
import { Card, Chip, ErrorMessage, Row, Section, Select, Text, type Option } from '@/design-system';
import type { ParsedReminderDraft, ReminderDraft } from '@/domain/reminders/reminder-draft';
import { formatWeekday, WEEKDAYS } from '@/domain/reminders/weekdays';
import { useLocale } from '@/hooks/use-clock';

const KIND_OPTIONS: readonly Option<ReminderDraft['kind']>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'once', label: 'One time' },
];

function WeekdayToggles({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}): ReactNode {
  const locale = useLocale();
  return (
    <Row wrap gap="xxs" role="group" aria-label="Days of the week">
      {WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Chip
            key={weekday}
            role="checkbox"
            compact
            label={formatWeekday(weekday, 'weekday', locale)}
            accessibleName={formatWeekday(weekday, 'weekdayLong', locale)}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected ? weekdays.filter((item) => item !== weekday) : [...weekdays, weekday],
              )
            }
          />
        );
      })}
    </Row>
  );
}

interface ReminderScheduleSectionProps {
  draft: ReminderDraft;
  /** null until the first attempt to save. */
  errors: ParsedReminderDraft['errors'] | null;
  onChange(draft: ReminderDraft): void;
}

export function ReminderScheduleSection({
  draft,
  errors,
  onChange,
}: ReminderScheduleSectionProps): ReactNode {
  return (
    <Section title="When">
      <Card>
        <Row wrap spaceBetween>
          <Text variant="label">Repeat</Text>
          <Select
            accessibleName="Repeat"
            options={KIND_OPTIONS}
            value={draft.kind}
            onChange={(kind) => onChange({ ...draft, kind })}
          />
        </Row>
        {draft.kind === 'weekly' && (
          <WeekdayToggles
            weekdays={draft.weekdays}
            onChange={(weekdays) => onChange({ ...draft, weekdays })}
          />
        )}
        <ErrorMessage message={errors?.weekdays} />
        {draft.kind === 'once' && (
          <DateField
            draft={draft.date}
            errorMessage={errors?.date}
            onChange={(date) => onChange({ ...draft, date })}
          />
        )}
        <TimeField
          draft={draft.time}
          errorMessage={errors?.time}
          onChange={(time) => onChange({ ...draft, time })}
        />
      </Card>
    </Section>
  );
}
