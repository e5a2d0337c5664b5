import type { ReactNode } from 'react';

import { Dialog } from '@/design-system';
import type { DiscardGuard } from '@/hooks/use-discard-guard';

export function DiscardDialog({ guard }: { guard: DiscardGuard }): ReactNode {
  if (!guard.confirmDiscard) return null;
  return (
    <Dialog
      title="Discard your changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
