import { useState } from 'react';

import type { HealthSyncStatus } from '@/domain/health/sync-status';
import { getFirstDayOfWeek } from '@/domain/intake/week';

import { useServices } from './use-services';
import { useStoredQuery } from './use-stored-query';
import { useViewedDay } from './use-viewed-day';

const STATUS_TOPICS = ['syncState', 'entries', 'externalIntakes'] as const;

export function useHealthStatus(): HealthSyncStatus | undefined {
  return useStoredQuery(STATUS_TOPICS, useServices().health.loadStatus);
}

/** Returns the props of a RefreshControl that reads other apps' amounts again. */
export function useHealthRefresh(): { refreshing: boolean; onRefresh(): Promise<void> } {
  const { health } = useServices();
  const viewedDay = useViewedDay();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await health.refreshExternalIntakes(getFirstDayOfWeek(viewedDay), viewedDay);
      setRefreshing(false);
    },
  };
}
