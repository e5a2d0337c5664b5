import { useSyncExternalStore, type ReactNode } from 'react';

import {
  ACTION_LABELS,
  CATEGORY_ACTIONS,
  type NotificationAction,
} from '@/domain/reminders/notification';

import { isAppClosed, restartApp, returnToForeground } from '../app-process';
import type { FakeScheduler } from '../notifications/fake-scheduler';
import { PanelSelect } from './PanelSelect';

export function NotificationControls({ scheduler }: { scheduler: FakeScheduler }): ReactNode {
  const state = useSyncExternalStore(scheduler.subscribe, scheduler.getState);

  async function pressAction(identifier: string, action: NotificationAction): Promise<void> {
    const launchesApp = action === 'open' && isAppClosed;
    // The response must stay queued for the launched app to handle.
    if (launchesApp) scheduler.removeResponseListener();
    await scheduler.pressAction(identifier, action);
    if (launchesApp) restartApp({ isClosed: false });
  }

  return (
    <section>
      <h2>Notifications</h2>
      <ul>
        {state.notifications.map(({ identifier, title, body, category }) => (
          <li key={identifier} className="notification" data-testid="notification">
            <span>
              <strong>{title}</strong>
              <br />
              {body}
            </span>
            {CATEGORY_ACTIONS[category].map((action) => (
              <button key={action} onClick={() => pressAction(identifier, action)}>
                {ACTION_LABELS[action]}
              </button>
            ))}
          </li>
        ))}
      </ul>
      <PanelSelect
        label="Answer to the notification prompt"
        valuesByLabel={{ Allow: 'granted', Refuse: 'denied' }}
        value={state.promptAnswer}
        onChange={scheduler.setPromptAnswer}
      />
      <PanelSelect
        label="Current permission"
        valuesByLabel={{ 'Not asked': 'undetermined', Allowed: 'granted', Refused: 'denied' }}
        value={state.permission}
        onChange={(permission) => {
          scheduler.setPermission(permission);
          returnToForeground();
        }}
      />
      <h3>{`Scheduled · ${state.pendingRequests.length}`}</h3>
      <ul>
        {state.pendingRequests.map(({ request, nextFireAt }) => (
          <li key={request.identifier} data-testid="scheduled-request">
            <span>{`${request.title} · ${request.trigger.type} · ${new Date(nextFireAt).toLocaleString()}`}</span>
            <button onClick={() => scheduler.fireRequest(request.identifier)}>Fire now</button>
          </li>
        ))}
      </ul>
    </section>
  );
}
