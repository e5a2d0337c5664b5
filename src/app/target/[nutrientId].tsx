import type { ReactNode } from 'react';

import { TargetEditScreen } from '@/components/targets/TargetEditScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useNutrientParam } from '@/hooks/use-nutrient-param';

export default function TargetEditRoute(): ReactNode {
  const nutrient = useNutrientParam();
  return nutrient ? <TargetEditScreen key={nutrient.id} nutrient={nutrient} /> : <NotFoundScreen />;
}
