import type { ReactNode } from 'react';

import { Button, EmptyState, Screen, ScrollContent, type IconName } from '@/design-system';

interface MessageScreenProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

export function MessageScreen({
  actionLabel,
  onAction,
  ...content
}: MessageScreenProps): ReactNode {
  return (
    <Screen footer={<Button label={actionLabel} onPress={onAction} />}>
      <ScrollContent>
        <EmptyState headingLevel={1} {...content} />
      </ScrollContent>
    </Screen>
  );
}
