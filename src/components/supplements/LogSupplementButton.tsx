import type { ReactNode } from 'react';

import { Button } from '@/design-system';
import type { Supplement } from '@/domain/supplements/supplement';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useEntryActions } from '@/hooks/use-entry-actions';
import { useSnackbar } from '@/hooks/use-snackbar';

interface LogSupplementButtonProps {
  supplement: Supplement;
  isLogged: boolean;
}

export function LogSupplementButton({ supplement, isLogged }: LogSupplementButtonProps): ReactNode {
  const { logSupplement } = useEntryActions();
  const { runAction } = useSnackbar();
  const runOnce = useDoubleTapGuard();
  return (
    <Button
      label="Log"
      accessibleName={`Log ${supplement.name}`}
      variant={isLogged ? 'secondary' : 'primary'}
      compact
      onPress={() =>
        runAction(
          () => runOnce(() => logSupplement(supplement)),
          `Could not log ${supplement.name}. Nothing was saved.`,
        )
      }
    />
  );
}
