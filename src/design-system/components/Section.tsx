import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/primitives';
import { Column } from './Layout';
import { Caption, Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="smallLabel" color="secondaryText" headingLevel={2} style={styles.title}>
      {children}
    </Text>
  );
}

export function SectionHint({ children }: { children: string }): ReactNode {
  return <Caption style={styles.hint}>{children}</Caption>;
}

interface SectionProps {
  title: string;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, children, testID }: SectionProps): ReactNode {
  return (
    <View testID={testID}>
      <SectionTitle>{title}</SectionTitle>
      <Column gap="sm">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  hint: { paddingHorizontal: spacing.xs },
});
