import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { tones, type Tone } from '../tokens/components';
import { radius, spacing } from '../tokens/primitives';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons shown under the message. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = 'info',
  children,
  testID,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <Row gap="md" testID={testID} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={22} />
      <Column fill>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Caption color={title === undefined ? 'text' : 'secondaryText'}>{message}</Caption>
        {children && (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  actions: { marginTop: spacing.sm },
});
