import type { ReactNode } from 'react';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { getProgressColor } from '@/components/shared/ProgressParts';
import { fontFamily, opacity, useTheme } from '@/design-system';
import { formatNumber } from '@/domain/amounts/number-format';
import type { WeekDay } from '@/domain/intake/week';
import { useLocale } from '@/hooks/use-clock';

const BAR_WIDTH_RATIO = 0.7;
const BAR_RADIUS = 6;
const LABEL_FONT_SIZE = 11;
const DIGIT_WIDTH_RATIO = 0.65;
const MIN_BAR_HEIGHT = 5;
// A taller bar is cut off and labelled, so that a weekly dose does not flatten the other days.
const MAX_TARGET_MULTIPLE = 4;

interface WeekBarsProps {
  days: readonly WeekDay[];
  width: number;
  height: number;
}

/** Draws each day's total as a bar and its target as a dashed line. A day with no total has no bar. */
export function WeekBars({ days, width, height }: WeekBarsProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const columnWidth = width / days.length;
  const maxTotal =
    MAX_TARGET_MULTIPLE * Math.max(...days.map(({ progress }) => progress.target.amount));
  const data = days.map(({ dayKey, progress }) => ({
    dayKey,
    progress,
    total: Math.min(progress.total, maxTotal),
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
    const label = formatNumber(
      progress.total < 100 ? progress.total : Math.round(progress.total),
      locale,
    );
    const barWidth = columnWidth * BAR_WIDTH_RATIO;
    const barHeight = Math.max(bar.height, MIN_BAR_HEIGHT);
    return (
      <G>
        <Rect
          x={columnStart + (columnWidth - barWidth) / 2}
          y={bar.baselineY - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(BAR_RADIUS, barHeight / 2)}
          fill={colors[getProgressColor(progress)]}
          fillOpacity={progress.isHit ? 1 : opacity.partial}
        />
        {progress.total > maxTotal && (
          <SvgText
            x={columnStart + columnWidth / 2}
            y={bar.y - 4}
            textAnchor="middle"
            fontFamily={fontFamily.semibold}
            fontSize={Math.min(LABEL_FONT_SIZE, columnWidth / (label.length * DIGIT_WIDTH_RATIO))}
            fill={colors.text}
          >
            {label}
          </SvgText>
        )}
      </G>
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
