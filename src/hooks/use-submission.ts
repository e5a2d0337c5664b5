import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { useDescribeError } from './use-describe-error';

interface Submission {
  errorMessage: string | null;
  isSubmitting: boolean;
  /** Ignored while an earlier action is running. */
  submit(action: () => Promise<unknown>, failureMessage?: string): void;
}

/** Runs a form's action. A failure becomes errorMessage and keeps the form's state. */
export function useSubmission(): Submission {
  const describeError = useDescribeError();
  const navigation = useNavigation();
  const isRunning = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submit(action: () => Promise<unknown>, failureMessage?: string): Promise<void> {
    // The second tap of a double tap arrives during the action, or while the screen animates out.
    if (isRunning.current || !navigation.isFocused()) return;
    isRunning.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    await action().catch((error: unknown) => setErrorMessage(describeError(error, failureMessage)));
    isRunning.current = false;
    setIsSubmitting(false);
  }

  return { errorMessage, isSubmitting, submit };
}
