import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/primitives';
import { Column, type ColumnProps } from './Layout';

export function Card({ gap = 'md', style, ...props }: ColumnProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap={gap} style={[styles.card, { backgroundColor: colors.card }, style]} {...props} />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.hairline }]} />;
}

/** A card whose children are rows with dividers between them. */
export function ListCard({ children, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, styles.listCard, { backgroundColor: colors.card }]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface CardCellProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One item of a virtualised list. Adjacent cells together look like a ListCard. */
export function CardCell({ index, itemCount, children }: CardCellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === itemCount - 1 && styles.lastCell,
        { backgroundColor: colors.card },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg, borderRadius: radius.card },
  listCard: { paddingVertical: spacing.xs },
  divider: { height: 1 },
  cell: { paddingHorizontal: spacing.lg },
  firstCell: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
