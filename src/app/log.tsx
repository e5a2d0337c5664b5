import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QuickLogSheet } from '@/components/logging/QuickLogSheet';
import { isValidDayKey } from '@/domain/time/days';
import { useNutrientParam } from '@/hooks/use-nutrient-param';

export default function QuickLogRoute(): ReactNode {
  const nutrient = useNutrientParam();
  const { dayKey = '' } = useLocalSearchParams<{ dayKey?: string }>();
  return (
    <QuickLogSheet
      key={`${nutrient?.id} ${dayKey}`}
      fixedNutrient={nutrient}
      dayKey={isValidDayKey(dayKey) ? dayKey : undefined}
    />
  );
}
