import type { HealthStore } from '../ports/health-store';
import type { ServiceContext } from '../service-context';

/** What the steps of one run of deletions and writes share. */
export interface SyncPass extends ServiceContext {
  healthStore: HealthStore;
  writableNutrientIds: readonly string[];
  /** When true, the step returns early. A later pass continues its work. */
  isInterrupted(): boolean;
}
