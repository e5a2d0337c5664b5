import { useEffect, useState } from 'react';

import type { ChangeTopic } from '@/services/change-notifier';

import { useServices } from './use-services';

export const NO_TOPICS: readonly ChangeTopic[] = [];

/**
 * Returns the latest result of the memoised query, or undefined before the first one. It runs again
 * after each commit to topics. A failure is thrown to the route's error boundary.
 */
export function useStoredQuery<Result>(
  topics: readonly ChangeTopic[],
  query: () => Promise<Result>,
): Result | undefined {
  const { changes } = useServices();
  const [outcome, setOutcome] = useState<{ result?: Result; error?: unknown }>({});

  useEffect(() => {
    let isCurrent = true;
    async function runQuery(): Promise<void> {
      const nextOutcome = await query().then(
        (result) => ({ result }),
        (error: unknown) => ({ error }),
      );
      if (isCurrent) setOutcome(nextOutcome);
    }
    void runQuery();
    const unsubscribe = changes.subscribe(topics, runQuery);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [changes, topics, query]);

  if (outcome.error) throw outcome.error;
  return outcome.result;
}
