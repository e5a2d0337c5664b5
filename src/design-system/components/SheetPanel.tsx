import { useMemo, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { animateTo, useEntranceOffset } from '../theme/motion';
import { useTheme } from '../theme/ThemeProvider';
import { duration, radius, size, spacing } from '../tokens/primitives';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { TapBlocker } from './TapBlocker';
import { Caption, Text } from './Text';

const ENTRANCE_OFFSET = 240;
const DISMISS_DISTANCE = 96;
const MAX_HEADER_FONT_SCALE = 1.3;

export interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  children: ReactNode;
  /** Pinned above the keyboard; children scroll. */
  footer?: ReactNode;
  onClose(): void;
}

export function SheetPanel({
  title,
  subtitle,
  leading,
  children,
  footer,
  onClose,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useEntranceOffset(ENTRANCE_OFFSET, duration.medium);

  const dragResponder = useMemo(() => {
    const resetPosition = (): void => void animateTo(translateY, 0, duration.short);
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy }) => (dy > DISMISS_DISTANCE ? onClose() : resetPosition()),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: resetPosition,
    });
  }, [translateY, onClose]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { backgroundColor: colors.scrim }]}
    >
      <View
        testID="sheet-backdrop"
        style={[styles.backdrop, { minHeight: insets.top + spacing.xxl }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          {
            backgroundColor: colors.card,
            paddingBottom: insets.bottom,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.header} {...dragResponder.panHandlers}>
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          <Row gap="md">
            {leading}
            <Column fill>
              <Text
                variant="heading"
                headingLevel={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {title}
              </Text>
              {subtitle !== undefined && (
                <Caption maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>{subtitle}</Caption>
              )}
            </Column>
            <IconButton icon="close" accessibleName="Close" onPress={onClose} />
          </Row>
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      <TapBlocker />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  header: {
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.sm,
  },
  handle: { width: 40, height: 4, alignSelf: 'center', borderRadius: radius.pill },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
