import { UserError } from '@/domain/user-error';

import { useServices } from './use-services';

const SAVE_FAILURE_MESSAGE =
  'Could not save, so nothing was changed. Check your free storage and try again.';

/** Returns a function that maps an error to user-facing text and reports it if unexpected. */
export function useDescribeError(): (error: unknown, failureMessage?: string) => string {
  const { device } = useServices();
  return (error, failureMessage = SAVE_FAILURE_MESSAGE) => {
    if (error instanceof UserError) return error.message;
    device.reportError(error);
    return failureMessage;
  };
}
