import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../theme/use-announcement';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function ErrorMessage({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" role="alert">
      <Icon name="error" color="danger" size={16} />
      <Text variant="smallLabel" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flexShrink: 1 } });
