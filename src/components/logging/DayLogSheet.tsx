import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { RouteSheet } from '@/components/shell/RouteSheet';
import { SnackbarHost } from '@/components/shell/SnackbarHost';
import { Divider, EmptyState, Icon, ListRow, radius, spacing, useTheme } from '@/design-system';
import { formatDose } from '@/domain/amounts/dose-format';
import { groupIntoLogItems, type LogItem } from '@/domain/intake/day-log';
import { formatEntryTime } from '@/domain/intake/entry-format';
import { getNutrient } from '@/domain/nutrients';
import { formatCount } from '@/domain/text';
import { formatDay } from '@/domain/time/date-format';
import { useLocale } from '@/hooks/use-clock';
import { useViewedDay, useViewedDayRecords } from '@/hooks/use-viewed-day';

import { EntryButtons } from './EntryButtons';

function LogItemRow({ item }: { item: LogItem }): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const [firstEntry] = item.entries;
  const nutrient = getNutrient(firstEntry.nutrientId);
  const isGroup = firstEntry.logGroupId !== null;
  const title = (isGroup && item.supplementName) || nutrient.name;
  const timeText = formatEntryTime(item, locale);
  const contentText = isGroup
    ? formatCount(item.entries.length, 'ingredient')
    : formatDose(nutrient, firstEntry, locale);
  const supplementIcon = (
    <View style={[styles.supplementIcon, { backgroundColor: colors.actionTint }]}>
      <Icon name="supplement" color="action" />
    </View>
  );
  return (
    <ListRow
      testID="day-log-item"
      leading={isGroup ? supplementIcon : <NutrientSymbol nutrient={nutrient} />}
      title={title}
      subtitle={`${timeText} · ${contentText}`}
      trailing={
        <EntryButtons
          item={item}
          description={`${title}, ${timeText}`}
          editVerb={isGroup ? 'Move' : 'Edit'}
        />
      }
    />
  );
}

export function DayLogSheet(): ReactNode {
  const locale = useLocale();
  const viewedDay = useViewedDay();
  const items = groupIntoLogItems(useViewedDayRecords().entries);
  return (
    <RouteSheet
      title="Day log"
      subtitle={formatDay(viewedDay, 'weekdayMonthDay', locale)}
      footer={<SnackbarHost />}
    >
      <View>
        {items.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <LogItemRow item={item} />
          </Fragment>
        ))}
        {items.length === 0 && (
          <EmptyState
            icon="dayLog"
            title="No logs on this day"
            message="What you log on the Dashboard is listed here by time."
          />
        )}
      </View>
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  supplementIcon: { padding: spacing.sm, borderRadius: radius.field },
});
