import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../tokens/primitives';

export interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  /** Moves children that do not fit to the next line, as large text requires. */
  wrap?: boolean;
  spaceBetween?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps): ReactNode {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  fill,
  wrap,
  spaceBetween,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        fill && styles.fill,
        wrap && styles.wrap,
        spaceBetween && styles.spaceBetween,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
});
