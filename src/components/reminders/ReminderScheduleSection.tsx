import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

const MIN_WIDTH_FOR_ONE_ROW = 372;
const MAX_FONT_SCALE_FOR_ONE_ROW = 1.3;

function WeekdayToggles({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}): ReactNode {
  const locale = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width >= MIN_WIDTH_FOR_ONE_ROW && fontScale <= MAX_FONT_SCALE_FOR_ONE_ROW;
  return (
    <Row wrap style={styles.weekdays} role="group" aria-label="Days of the week">
      {WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <View key={weekday} style={fitsOneRow ? styles.rowCell : styles.gridCell}>
            <Chip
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
          </View>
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

const styles = StyleSheet.create({
  weekdays: { gap: 0 },
  rowCell: { flex: 1, alignItems: 'center' },
  gridCell: { width: '25%', padding: 2 },
});
