import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, Text, Touchable, useTheme } from '@/design-system';
import { formatSpokenProgress } from '@/domain/intake/progress-format';
import type { WeekDay } from '@/domain/intake/week';
import { formatDay } from '@/domain/time/date-format';
import type { DayKey } from '@/domain/time/days';
import { useLocale, useToday } from '@/hooks/use-clock';

import { WeekBars } from './WeekBars';

const CHART_HEIGHT = 156;

interface WeekChartProps {
  days: readonly WeekDay[];
  selectedDay: DayKey;
  onSelectDay(dayKey: DayKey): void;
}

/** One button per day lies under the drawing. The buttons carry the spoken equivalent of the bars. */
export function WeekChart({ days, selectedDay, onSelectDay }: WeekChartProps): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const locale = useLocale();
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {days.map(({ dayKey, progress }) => {
        const isSelected = dayKey === selectedDay;
        const isUnlogged = progress.total === 0;
        const spokenTotal = isUnlogged ? 'nothing logged' : formatSpokenProgress(progress, locale);
        return (
          <Touchable
            key={dayKey}
            aria-label={`${formatDay(dayKey, 'weekdayMonthDay', locale)}: ${spokenTotal}`}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSelectDay(dayKey)}
            style={[styles.day, { backgroundColor: isSelected ? colors.page : colors.card }]}
          >
            {isUnlogged && (
              <View style={[styles.unloggedMark, { borderColor: colors.secondaryText }]} />
            )}
            <Text
              variant={isSelected ? 'symbol' : 'axis'}
              color={isSelected ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              {dayKey === today ? 'Today' : formatDay(dayKey, 'weekday', locale)}
            </Text>
          </Touchable>
        );
      })}
      <View aria-hidden style={styles.drawing}>
        {width > 0 && <WeekBars days={days} width={width} height={CHART_HEIGHT} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: CHART_HEIGHT },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.field,
  },
  unloggedMark: { width: 8, height: 8, borderWidth: 1, borderRadius: radius.pill },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
