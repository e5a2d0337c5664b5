import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { size, spacing } from '../tokens/primitives';
import { TapBlocker } from './TapBlocker';

export interface ScreenProps {
  header?: ReactNode;
  /** A ScrollContent or a list. */
  children: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Drawn over the bottom edge of children. */
  overlay?: ReactNode;
  /** A tab bar applies the bottom inset itself. */
  hasTabBar?: boolean;
}

export function Screen({ header, children, footer, overlay, hasTabBar }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const insetPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[styles.fill, insetPadding, { backgroundColor: colors.page }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        <View style={styles.fill}>
          {children}
          <View style={styles.overlay}>{overlay}</View>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
      <TapBlocker isTransient={!hasTabBar} />
    </View>
  );
}

interface ScrollContentProps {
  children: ReactNode;
  /** Makes the content focusable, so that a keyboard can scroll it although it has no control. */
  isTextOnly?: boolean;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({ children, isTextOnly, ref }: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      tabIndex={isTextOnly ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentPadding, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

/** The bottom padding lets the last row scroll clear of a snackbar. */
export const contentPadding = { paddingHorizontal: spacing.lg, paddingBottom: 76 };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: size.maxContentWidth, alignSelf: 'center' },
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  scrollContent: { flexGrow: 1, gap: spacing.md },
});
