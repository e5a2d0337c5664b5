import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProgressColor } from '@/components/shared/ProgressParts';
import { Caption, ProgressBar, useTheme, type ColorRole } from '@/design-system';
import { formatNumber } from '@/domain/amounts/number-format';
import { calculateGaugePositions } from '@/domain/intake/gauge';
import type { NutrientProgress } from '@/domain/intake/progress';
import { useLocale } from '@/hooks/use-clock';

function Mark({
  position,
  color,
  width = 2,
}: {
  position: number;
  color: ColorRole;
  width?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        {
          start: `${position * 100}%`,
          width,
          marginStart: -width / 2,
          backgroundColor: colors[color],
        },
      ]}
    />
  );
}

/** The spacers keep the label over its mark and inside the gauge at any text size. */
function MarkLabel({ position, text }: { position: number; text: string }): ReactNode {
  return (
    <View style={styles.labelRow}>
      <View style={{ flexGrow: position }} />
      <Caption style={styles.label}>{text}</Caption>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

/** The limit is labelled above the bar and the target below it, so that they never collide. */
export function Gauge({ progress }: { progress: NutrientProgress }): ReactNode {
  const locale = useLocale();
  const { amount, limit } = progress.target;
  const positions = calculateGaugePositions(progress);
  return (
    <View testID="gauge">
      {limit && (
        <MarkLabel
          position={positions.limit}
          text={`Upper limit ${formatNumber(limit.amount, locale)}`}
        />
      )}
      <View style={styles.track}>
        <ProgressBar fraction={positions.total} color={getProgressColor(progress)} />
        {positions.scaleBreak !== null && (
          <Mark position={positions.scaleBreak} color="card" width={4} />
        )}
        <Mark position={positions.target} color="text" />
        {limit && <Mark position={positions.limit} color="danger" />}
      </View>
      <MarkLabel position={positions.target} text={`Target ${formatNumber(amount, locale)}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 24, justifyContent: 'center' },
  mark: { position: 'absolute', height: 16, borderRadius: 1 },
  labelRow: { flexDirection: 'row' },
  label: { flexShrink: 1 },
});
