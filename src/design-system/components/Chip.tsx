import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, size, spacing } from '../tokens/primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibleName?: string;
  isSelected?: boolean;
  role?: 'button' | 'checkbox';
  /** Narrow enough for a week of chips to share one row. */
  compact?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibleName,
  isSelected = false,
  role = 'button',
  compact,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const chipColors = isSelected
    ? { backgroundColor: colors.actionTint, borderColor: colors.action }
    : { backgroundColor: colors.sunken, borderColor: colors.sunken };
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      onPress={onPress}
      style={[styles.chip, compact && styles.compact, chipColors]}
    >
      <Text
        variant={compact ? 'smallLabel' : 'label'}
        color={isSelected ? 'action' : 'text'}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: size.touchTarget,
    maxWidth: '100%',
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  compact: { paddingHorizontal: 0 },
});
