/**
 * What a commit changed. 'entries' is a user's change to entries; 'syncState' is a change to their
 * sync columns or to the sync status only.
 */
export const CHANGE_TOPICS = [
  'profile',
  'overrides',
  'supplements',
  'entries',
  'externalIntakes',
  'syncState',
  'reminders',
] as const;

export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/**
 * A returned promise delays the publisher, which lets a store reload before a save resolves.
 * Background work must not return its promise.
 */
export type ChangeListener = () => void | Promise<void>;

export interface ChangeNotifier {
  /** Returns the function that unsubscribes. */
  subscribe(topics: readonly ChangeTopic[], listener: ChangeListener): () => void;
  /** Never rejects: the change is already committed, so a listener's error is only reported. */
  publish(topics: readonly ChangeTopic[]): Promise<void>;
}

export function createChangeNotifier(reportError: (error: unknown) => void): ChangeNotifier {
  const subscriptions = new Set<{ topics: readonly ChangeTopic[]; listener: ChangeListener }>();

  async function callListener(listener: ChangeListener): Promise<void> {
    try {
      await listener();
    } catch (error) {
      reportError(error);
    }
  }

  return {
    subscribe(topics, listener) {
      const subscription = { topics, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    async publish(changedTopics) {
      const matching = [...subscriptions].filter(({ topics }) =>
        topics.some((topic) => changedTopics.includes(topic)),
      );
      await Promise.all(matching.map(({ listener }) => callListener(listener)));
    },
  };
}
