import type { ReactNode } from 'react';

import { NutrientDetailScreen } from '@/components/nutrient/NutrientDetailScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useNutrientParam } from '@/hooks/use-nutrient-param';

export default function NutrientDetailRoute(): ReactNode {
  const nutrient = useNutrientParam();
  return nutrient ? (
    <NutrientDetailScreen key={nutrient.id} nutrient={nutrient} />
  ) : (
    <NotFoundScreen />
  );
}
