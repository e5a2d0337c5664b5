import type { ReactNode } from 'react';

import { Select } from '@/design-system';
import { getNutrient, NUTRIENTS, type Nutrient } from '@/domain/nutrients';

const NUTRIENT_OPTIONS = NUTRIENTS.map(({ id, name }) => ({ value: id, label: name }));

interface NutrientSelectProps {
  nutrient: Nutrient;
  onChange(nutrient: Nutrient): void;
  accessibleName?: string;
  inline?: boolean;
}

export function NutrientSelect({
  nutrient,
  onChange,
  accessibleName = 'Nutrient',
  inline,
}: NutrientSelectProps): ReactNode {
  return (
    <Select
      accessibleName={accessibleName}
      inline={inline}
      options={NUTRIENT_OPTIONS}
      value={nutrient.id}
      onChange={(nutrientId) => onChange(getNutrient(nutrientId))}
    />
  );
}
