import type { ReactNode } from 'react';

import { SegmentedControl, type Option } from '@/design-system';
import type { NutrientKind } from '@/domain/nutrients';

export const KIND_OPTIONS: readonly Option<NutrientKind>[] = [
  { value: 'vitamin', label: 'Vitamins' },
  { value: 'mineral', label: 'Minerals' },
];

export function KindTabs(props: {
  value: NutrientKind;
  onChange(kind: NutrientKind): void;
}): ReactNode {
  return (
    <SegmentedControl asTabs accessibleName="Kind of nutrient" options={KIND_OPTIONS} {...props} />
  );
}
