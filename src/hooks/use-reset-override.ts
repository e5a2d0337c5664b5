import { getInlineName, getNutrient } from '@/domain/nutrients';
import type { TargetOverride } from '@/domain/targets/target';

import { useServices } from './use-services';
import { useSnackbar } from './use-snackbar';

/** Returns a function that removes an override and offers Undo. */
export function useResetOverride(): (override: TargetOverride) => Promise<void> {
  const { profile } = useServices();
  const { showMessage, dismissMessage } = useSnackbar();
  return async (override) => {
    const { nutrientId } = override;
    // During a slow write, the previous message's Undo would reverse the wrong action.
    dismissMessage();
    await profile.resetOverride(nutrientId);
    showMessage(`Back to the recommended ${getInlineName(getNutrient(nutrientId))} target`, () =>
      profile.saveOverride(nutrientId, override),
    );
  };
}
