import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RemindMeCard } from '@/components/reminders/RemindMeCard';
import { CardList } from '@/components/shared/CardList';
import { openQuickLog } from '@/components/shared/routes';
import { StackScreen } from '@/components/shell/AppScreen';
import { Button, Card, Column, Notice, SectionTitle, spacing, Text } from '@/design-system';
import { BACKDATE_DAY_COUNT, isInLoggingWindow } from '@/domain/intake/logging-window';
import { getInlineName, type Nutrient } from '@/domain/nutrients';
import { formatDayLabel, formatDayPhrase } from '@/domain/time/date-format';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useHealthStatus } from '@/hooks/use-health';
import { useNutrientHistory } from '@/hooks/use-nutrient-history';

import { AboutSection } from './AboutSection';
import { DayTotalCard } from './DayTotalCard';
import { ExternalIntakeRow, OwnEntryRow } from './EntryRows';
import { LifespanSection } from './LifespanSection';
import { LimitSection } from './LimitSection';
import { TargetSection } from './TargetSection';
import { WeekCard } from './WeekCard';

export function NutrientDetailScreen({ nutrient }: { nutrient: Nutrient }): ReactNode {
  const today = useToday();
  const locale = useLocale();
  const history = useNutrientHistory(nutrient);
  const canWriteSample =
    useHealthStatus()?.access?.writableNutrientIds.includes(nutrient.id) ?? false;
  if (!history) return <StackScreen title={nutrient.name}>{null}</StackScreen>;

  const { dayKey, progress } = history.selected;
  const { entries, externalIntakes } = history.selectedRecords;
  const items = [...entries, ...externalIntakes].filter(
    ({ nutrientId }) => nutrientId === nutrient.id,
  );
  const isEditable = isInLoggingWindow(dayKey, today);
  const dayPhrase = formatDayPhrase(dayKey, today, locale);

  const header = (
    <Column gap="md">
      <DayTotalCard label={formatDayLabel(dayKey, today, locale)} progress={progress} />
      <WeekCard
        week={history.week}
        unit={nutrient.unit}
        lastDay={history.lastDay}
        selectedDay={dayKey}
        onSelectDay={history.selectDay}
        onStepWeek={history.stepWeek}
      />
      <SectionTitle>{`Entries ${dayPhrase}`}</SectionTitle>
    </Column>
  );

  const footer = (
    <Column gap="md" style={items.length > 0 && styles.footerAfterRows}>
      {items.length === 0 && (
        <Card>
          <Text color="secondaryText">{`No ${getInlineName(nutrient)} logged ${dayPhrase}.`}</Text>
        </Card>
      )}
      {!isEditable && (
        <Notice
          tone="neutral"
          icon="locked"
          message={`This day is read-only. Only today and the ${BACKDATE_DAY_COUNT} days before it can be changed.`}
        />
      )}
      <RemindMeCard targetId={nutrient.id} />
      <TargetSection target={progress.target} />
      <LifespanSection target={progress.target} />
      <LimitSection progress={progress} dayPhrase={dayPhrase} />
      <AboutSection nutrient={nutrient} />
    </Column>
  );

  const logButton = (
    <Button
      label="Log"
      accessibleName={`Log ${nutrient.name}`}
      icon="add"
      compact
      disabled={!isEditable}
      onPress={() => openQuickLog({ nutrientId: nutrient.id, dayKey })}
    />
  );

  return (
    <StackScreen title={nutrient.name} action={logButton}>
      <CardList
        header={header}
        items={items}
        renderRow={(item) =>
          'id' in item ? (
            <OwnEntryRow entry={item} isEditable={isEditable} canWriteSample={canWriteSample} />
          ) : (
            <ExternalIntakeRow intake={item} />
          )
        }
        footer={footer}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ footerAfterRows: { paddingTop: spacing.md } });
