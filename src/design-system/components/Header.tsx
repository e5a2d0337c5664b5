import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, spacing } from '../tokens/primitives';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="md" style={styles.bar}>
      {children}
    </Row>
  );
}

interface HeaderProps {
  title: string;
  /** Without it, the header shows the large title of a top-level screen. */
  onBack?(): void;
  action?: ReactNode;
}

export function Header({ title, onBack, action }: HeaderProps): ReactNode {
  return (
    <HeaderBar>
      {onBack && <IconButton icon="back" accessibleName="Back" variant="raised" onPress={onBack} />}
      <Row fill wrap spaceBetween>
        <Text
          variant={onBack ? 'heading' : 'title'}
          headingLevel={1}
          style={[styles.title, !onBack && styles.largeTitle]}
        >
          {title}
        </Text>
        {action}
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.touchTarget + 2 * spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flexShrink: 1 },
  largeTitle: { paddingStart: spacing.xs },
});
