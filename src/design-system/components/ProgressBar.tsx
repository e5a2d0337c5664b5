import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../tokens/primitives';
import type { ColorRole } from '../tokens/semantic';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** Values above 1 fill the bar. */
  fraction: number;
  color: ColorRole;
}

/** Decorative: the figure that it draws must also appear as text. */
export function ProgressBar({ fraction, color }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.sunken }]}>
      {fraction > 0 && (
        <View
          style={[
            styles.bar,
            { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.pill },
});
