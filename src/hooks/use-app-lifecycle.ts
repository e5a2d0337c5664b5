import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getFirstDayOfWeek } from '@/domain/intake/week';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/time-zone';
import { useAppContext } from '@/providers/app-context';

/** Runs the work that is due at launch, each minute, on return to the foreground and on a day change. */
export function useAppLifecycle(): void {
  const { services, clockStore, dayStore } = useAppContext();

  useEffect(() => {
    const { device, files, health, reminders } = services;
    let lastActiveDay = clockStore.getState().today;
    let timer: ReturnType<typeof setTimeout>;

    function refreshViewedWeek(): void {
      const { viewedDay } = dayStore.getState();
      void health.refreshExternalIntakes(getFirstDayOfWeek(viewedDay), viewedDay);
    }

    function restartClock(): void {
      clockStore.getState().refreshClock();
      const elapsedMs = device.getNow().getTime() % MILLISECONDS_PER_MINUTE;
      clearTimeout(timer);
      timer = setTimeout(handleMinuteTick, MILLISECONDS_PER_MINUTE - elapsedMs);
    }

    function handleMinuteTick(): void {
      restartClock();
      void reminders.handleMinuteTick();
      void health.syncDueEntries();
    }

    function handleAppActive(): void {
      restartClock();
      void reminders.handleAppActive();
      void health.syncDueEntries();
      refreshViewedWeek();
    }

    void health.syncAtLaunch();
    files.deleteTemporaryFiles().catch(device.reportError);
    handleAppActive();

    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        handleAppActive();
        // Without this, a day chosen last week would still receive one-tap logs.
        if (clockStore.getState().today !== lastActiveDay)
          dayStore.getState().selectToday().catch(device.reportError);
      }
      // iOS passes through 'inactive' on its way back, when the clock may have ticked already.
      if (state !== 'inactive') lastActiveDay = clockStore.getState().today;
    });
    const unsubscribeFromDay = dayStore.subscribe((current, previous) => {
      if (current.viewedDay !== previous.viewedDay) refreshViewedWeek();
    });
    return () => {
      clearTimeout(timer);
      appStateSubscription.remove();
      unsubscribeFromDay();
      // Android can destroy the screens and keep dayStore, whose selection would reach a later launch.
      dayStore.getState().selectToday().catch(device.reportError);
    };
  }, [services, clockStore, dayStore]);
}
