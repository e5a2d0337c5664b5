import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { buttonVariants, type ButtonVariant } from '../tokens/components';
import { radius, size } from '../tokens/primitives';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibleName: string;
  onPress(): void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibleName,
  onPress,
  variant = 'muted',
  disabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = buttonVariants[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
