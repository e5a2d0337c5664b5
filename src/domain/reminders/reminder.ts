import type { LabelUnit, NutrientForm } from '../nutrients';
import type { DayKey } from '../time/days';
import type { TimeOfDay } from '../time/time-of-day';

export interface Reminder {
  id: string;
  targetType: 'nutrient' | 'supplement';
  targetId: string;
  /** amount, typedAmount and typedUnit are all null or all set. */
  amount: number | null;
  typedAmount: number | null;
  typedUnit: LabelUnit | null;
  form: NutrientForm | null;
  kind: 'daily' | 'weekly' | 'once';
  /** ISO weekdays: 1 is Monday and 7 is Sunday. Empty unless kind is weekly. */
  weekdays: number[];
  time: TimeOfDay;
  /** null unless kind is once. */
  date: DayKey | null;
  enabled: boolean;
  notificationIds: string[];
}
