import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useEntranceOffset } from '../theme/motion';
import { useTheme } from '../theme/ThemeProvider';
import { useAnnouncement } from '../theme/use-announcement';
import { duration, radius, size, spacing } from '../tokens/primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The bar can appear under the finger, where the second tap of a double tap would press its action.
const ACTIVATION_DELAY_MS = 300;
const MAX_FONT_SCALE = 1.5;

interface SnackbarProps {
  message: string;
  action?: { label: string; onPress(): void };
}

export function Snackbar({ message, action }: SnackbarProps): ReactNode {
  const { colors } = useTheme();
  const translateY = useEntranceOffset(spacing.md, duration.short);
  const [isActive, setIsActive] = useState(false);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View
      role="alert"
      testID="snackbar"
      style={[styles.bar, { backgroundColor: colors.text, transform: [{ translateY }] }]}
    >
      <Text color="inverseText" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, !isActive && styles.inactive]}>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} color="inverseText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.largeControl,
    borderRadius: radius.button,
  },
  message: { flex: 1, minWidth: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
  inactive: { pointerEvents: 'none' },
});
