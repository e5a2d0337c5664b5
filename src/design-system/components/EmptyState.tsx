import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../tokens/primitives';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  headingLevel?: 1 | 2;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  headingLevel = 2,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.actionTint }]}>
        <Icon name={icon} color="action" size={40} />
      </View>
      <Text variant="heading" headingLevel={headingLevel} isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  iconCircle: { padding: spacing.xl, marginBottom: spacing.sm, borderRadius: radius.pill },
  message: { marginBottom: spacing.md },
});
