import type { ReactNode } from 'react';

import { openNewReminder } from '@/components/shared/routes';
import { Icon, LinkRow, ListCard } from '@/design-system';

export function RemindMeCard({ targetId }: { targetId: string }): ReactNode {
  return (
    <ListCard>
      <LinkRow
        leading={<Icon name="reminder" color="action" />}
        title="Remind me"
        onPress={() => openNewReminder(targetId)}
      />
    </ListCard>
  );
}
