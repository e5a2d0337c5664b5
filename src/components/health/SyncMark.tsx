import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Row, spacing } from '@/design-system';
import type { SyncState } from '@/domain/intake/entry';

const MARKS = {
  pending: { label: 'waiting to sync', icon: 'time', tone: 'neutral' },
  failed: { label: 'sync failed', icon: 'syncFailed', tone: 'danger' },
  notSupported: { label: 'not supported by Health', icon: 'syncOff', tone: 'neutral' },
} as const;

interface SyncMarkProps {
  syncState: SyncState;
  /** Without write access every entry is pending, which is not worth a mark on each. */
  canWrite: boolean;
}

export function SyncMark({ syncState, canWrite }: SyncMarkProps): ReactNode {
  if (syncState === 'synced' || (syncState === 'pending' && !canWrite)) return null;
  return (
    <Row style={styles.mark}>
      <Badge {...MARKS[syncState]} />
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { marginTop: spacing.xs } });
