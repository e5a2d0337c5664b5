import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/primitives';
import { Button } from './Button';
import { Row } from './Layout';
import { TapBlocker } from './TapBlocker';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  isDestructive?: boolean;
  /** Disables both buttons and the system back action. */
  isBusy?: boolean;
  children?: ReactNode;
}

/** Asks before an action. It is open while mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = true,
  isBusy,
  children,
}: DialogProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => !isBusy && onCancel()}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <ScrollView
          style={[styles.panel, { backgroundColor: colors.card }]}
          contentContainerStyle={styles.content}
        >
          <Text variant="heading" headingLevel={1}>
            {title}
          </Text>
          <Text color="secondaryText">{message}</Text>
          {children}
          <Row wrap style={styles.actions}>
            <Button
              label={cancelLabel}
              variant="secondary"
              compact
              grow
              disabled={isBusy}
              onPress={onCancel}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              compact
              grow
              disabled={isBusy}
              onPress={onConfirm}
            />
          </Row>
        </ScrollView>
        <TapBlocker key={title} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  panel: { flexGrow: 0, width: '100%', maxWidth: 400, maxHeight: '85%', borderRadius: radius.card },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { marginTop: spacing.md },
});
