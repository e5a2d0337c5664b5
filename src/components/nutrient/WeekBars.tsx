import type { ReactNode } from 'react';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';

import { getProgressColor } from '@/components/shared/ProgressParts';
import { fontFamily, opacity, useTheme } from '@/design-system';
import type { WeekDay } from '@/domain/intake/week';

const BAR_WIDTH_RATIO = 0.7;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 5;

interface WeekBarsProps {
  days: readonly WeekDay[];
  width: number;
  height: number;
}

/** Draws each day's total as a bar and its target as a dashed line. A day with no total has no bar. */
export function WeekBars({ days, width, height }: WeekBarsProps): ReactNode {
  const { colors } = useTheme();
  const columnWidth = width / days.length;
  const data = days.map(({ dayKey, progress }) => ({
    dayKey,
    progress,
    total: progress.total,
    target: progress.target.amount,
  }));
  const maxAmount = Math.max(...data.flatMap(({ total, target }) => [total, target]));

  // The chart has no reference line, so the target is a second series that is rendered as one.
  function renderBar({ bar }: BarChartRenderBarProps<(typeof data)[number]>): ReactNode {
    const columnStart = bar.dataIndex * columnWidth;
    if (bar.seriesKey === 'target') {
      return (
        <Line
          x1={columnStart}
          x2={columnStart + columnWidth}
          y1={bar.y}
          y2={bar.y}
          stroke={colors.text}
          strokeDasharray={[columnWidth / 14]}
        />
      );
    }
    if (!bar.raw || bar.value === 0) return <G />;

    const { progress } = bar.raw;
    const barWidth = columnWidth * BAR_WIDTH_RATIO;
    const barHeight = Math.max(bar.height, MIN_BAR_HEIGHT);
    return (
      <Rect
        x={columnStart + (columnWidth - barWidth) / 2}
        y={bar.baselineY - barHeight}
        width={barWidth}
        height={barHeight}
        rx={Math.min(BAR_RADIUS, barHeight / 2)}
        fill={colors[getProgressColor(progress)]}
        fillOpacity={progress.isHit ? 1 : opacity.partial}
      />
    );
  }

  return (
    <BarChart
      data={data}
      xKey="dayKey"
      yKeys={['total', 'target']}
      yDomain={[0, maxAmount]}
      width={width}
      height={height}
      legend={false}
      showXAxisLabels={false}
      showYAxisLabels={false}
      showHorizontalGridLines={false}
      theme={{
        background: colors.transparent,
        plotBackground: colors.transparent,
        typography: { fontFamily: fontFamily.regular },
      }}
      renderBar={renderBar}
    />
  );
}
