import { createRequestIdentifier } from './notification';
import type { Reminder, ReminderInput } from './reminder';
import { listTriggers } from './trigger';
import { normalizeWeekdays } from './weekdays';

/** Returns an enabled reminder without the input fields that its kind and target do not use. */
export function createReminder(id: string, input: ReminderInput): Reminder {
  const { targetType, targetId, kind, time } = input;
  const dose = targetType === 'nutrient' ? input.dose : null;
  const schedule = {
    kind,
    weekdays: kind === 'weekly' ? normalizeWeekdays(input.weekdays) : [],
    time,
    date: kind === 'once' ? input.date : null,
  };
  return {
    id,
    targetType,
    targetId,
    amount: dose?.amount ?? null,
    typedAmount: dose?.typedAmount ?? null,
    typedUnit: dose?.typedUnit ?? null,
    form: dose?.form ?? null,
    ...schedule,
    enabled: true,
    notificationIds: listTriggers(schedule).map((trigger) => createRequestIdentifier(id, trigger)),
  };
}
