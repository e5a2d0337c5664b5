import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Caption, Card, Column, IconButton, Row, spacing, Text } from '@/design-system';
import { formatAmount } from '@/domain/amounts/number-format';
import { DAYS_PER_WEEK, getFirstDayOfWeek, type WeekSummary } from '@/domain/intake/week';
import type { NutrientUnit } from '@/domain/nutrients';
import { formatShortDay } from '@/domain/time/date-format';
import type { DayKey } from '@/domain/time/days';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useEarliestDay } from '@/hooks/use-intake-queries';

import { WeekChart } from './WeekChart';

interface WeekCardProps {
  week: WeekSummary;
  unit: NutrientUnit;
  lastDay: DayKey;
  selectedDay: DayKey;
  onSelectDay(dayKey: DayKey): void;
  onStepWeek(weekCount: number): void;
}

export function WeekCard({
  week,
  unit,
  lastDay,
  selectedDay,
  onSelectDay,
  onStepWeek,
}: WeekCardProps): ReactNode {
  const today = useToday();
  const locale = useLocale();
  const earliestDay = useEarliestDay();
  const firstDay = getFirstDayOfWeek(lastDay);

  const summaryParts = [
    `${formatAmount(week.dailyAverage, unit, locale)} a day over ${DAYS_PER_WEEK} days`,
    `hit on ${week.hitDayCount}`,
  ];
  if (week.unloggedDayCount > 0) summaryParts.push(`${week.unloggedDayCount} not logged`);

  return (
    <Card gap="sm" testID="week-card">
      <Row style={styles.stepper}>
        <IconButton
          icon="previous"
          variant="plain"
          accessibleName="Previous week"
          disabled={earliestDay === null || earliestDay >= firstDay}
          onPress={() => onStepWeek(-1)}
        />
        <Column fill aria-live="polite">
          <Text variant="label" headingLevel={2} isCentered>
            {`${formatShortDay(firstDay, lastDay, locale)} – ${formatShortDay(lastDay, today, locale)}`}
          </Text>
        </Column>
        <IconButton
          icon="next"
          variant="plain"
          accessibleName="Next week"
          disabled={lastDay >= today}
          onPress={() => onStepWeek(1)}
        />
      </Row>
      <WeekChart days={week.days} selectedDay={selectedDay} onSelectDay={onSelectDay} />
      <Caption>{summaryParts.join(' · ')}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({ stepper: { margin: -spacing.sm } });
