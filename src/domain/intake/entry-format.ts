import type { IntakeEntry } from './entry';

export function formatEntrySource({ source, supplementName }: IntakeEntry): string {
  if (source !== 'notification') return supplementName ?? 'Quick log';
  return supplementName ? `${supplementName}, from a reminder` : 'From a reminder';
}
