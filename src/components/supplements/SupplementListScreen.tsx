import type { ReactNode } from 'react';

import { openSupplementEditor } from '@/components/shared/routes';
import { TabScreen } from '@/components/shell/AppScreen';
import { Button, EmptyState, Header, Notice, ScrollContent } from '@/design-system';
import { listSupplementLogs } from '@/domain/intake/day-log';
import { formatLogStatus } from '@/domain/supplements/supplement-format';
import { formatDay, formatDayPhrase } from '@/domain/time/date-format';
import { countDaysBetween } from '@/domain/time/days';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useSupplements } from '@/hooks/use-supplements';
import { useStepDay, useViewedDay, useViewedDayRecords } from '@/hooks/use-viewed-day';

import { SupplementCard } from './SupplementCard';

export function SupplementListScreen(): ReactNode {
  const supplements = useSupplements();
  const today = useToday();
  const locale = useLocale();
  const viewedDay = useViewedDay();
  const stepDay = useStepDay();
  const { entries } = useViewedDayRecords();
  const dayPhrase = formatDayPhrase(viewedDay, today, locale);
  const newButton = (
    <Button
      label="New"
      accessibleName="New supplement"
      icon="add"
      compact
      onPress={openSupplementEditor}
    />
  );

  return (
    <TabScreen header={<Header title="Supplements" action={newButton} />}>
      <ScrollContent>
        {supplements.length === 0 && (
          <EmptyState
            icon="supplement"
            title="No supplements yet"
            message="Copy a bottle’s label once. After that, one tap logs everything in it."
          >
            <Button
              label="Create a supplement"
              variant="secondary"
              onPress={openSupplementEditor}
            />
          </EmptyState>
        )}
        {supplements.length > 0 && viewedDay !== today && (
          <Notice
            icon="time"
            title={`Logging for ${formatDay(viewedDay, 'weekdayMonthDay', locale)}`}
            message="That is the day shown on the Dashboard."
          >
            <Button
              label="Go to today"
              compact
              onPress={() => stepDay(countDaysBetween(viewedDay, today))}
            />
          </Notice>
        )}
        {supplements.map((supplement) => (
          <SupplementCard
            key={supplement.id}
            supplement={supplement}
            logStatus={formatLogStatus(
              listSupplementLogs(entries, supplement.id),
              locale,
              dayPhrase,
            )}
          />
        ))}
      </ScrollContent>
    </TabScreen>
  );
}
