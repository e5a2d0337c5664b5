import type { ReactNode } from 'react';

import { Caption, Column, HeaderBar, IconButton, Text } from '@/design-system';
import { getEarliestEditableDay } from '@/domain/intake/logging-window';
import { formatDay, formatDayLabel } from '@/domain/time/date-format';
import { countDaysBetween } from '@/domain/time/days';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useStepDay, useViewedDay } from '@/hooks/use-viewed-day';

export function DateSwitcher(): ReactNode {
  const today = useToday();
  const locale = useLocale();
  const viewedDay = useViewedDay();
  const stepDay = useStepDay();
  const daysAgo = countDaysBetween(viewedDay, today);
  return (
    <HeaderBar>
      <IconButton
        icon="previous"
        accessibleName="Previous day"
        variant="raised"
        disabled={viewedDay <= getEarliestEditableDay(today)}
        onPress={() => stepDay(-1)}
      />
      <Column fill aria-live="polite" testID="viewed-day">
        <Text variant="heading" headingLevel={1} isCentered>
          {daysAgo > 1 ? `${daysAgo} days ago` : formatDayLabel(viewedDay, today, locale)}
        </Text>
        <Caption isCentered maxFontSizeMultiplier={1.5}>
          {formatDay(viewedDay, 'weekdayMonthDay', locale)}
        </Caption>
      </Column>
      <IconButton
        icon="next"
        accessibleName="Next day"
        variant="raised"
        disabled={viewedDay >= today}
        onPress={() => stepDay(1)}
      />
    </HeaderBar>
  );
}
