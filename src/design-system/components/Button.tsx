import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { buttonVariants, type ButtonVariant } from '../tokens/components';
import { radius, size, spacing } from '../tokens/primitives';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  /** For a label that is unclear when heard alone. It must contain label. */
  accessibleName?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  compact?: boolean;
  /** Shares the spare width of a Row. */
  grow?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  accessibleName,
  variant = 'primary',
  icon,
  compact,
  grow,
  disabled,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = buttonVariants[variant];
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        { backgroundColor: colors[background] },
      ]}
    >
      {icon && <Icon name={icon} color={foreground} size={20} />}
      <Text
        variant={compact ? 'label' : 'subheading'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: size.largeControl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: {
    minHeight: size.touchTarget,
    minWidth: 60,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, paddingHorizontal: spacing.xxs },
});
