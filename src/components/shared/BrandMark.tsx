import type { ReactNode } from 'react';

import { Text } from '@/design-system';
import { NUTRIENTS } from '@/domain/nutrients';

import { CapsuleRing } from './CapsuleRing';

const FULL_FRACTIONS = NUTRIENTS.map(() => 1);

export function BrandMark({
  diameter,
  showsName,
}: {
  diameter: number;
  showsName?: boolean;
}): ReactNode {
  return (
    <CapsuleRing diameter={diameter} fractions={FULL_FRACTIONS} accessibleName="Modicum">
      {showsName && (
        <Text variant="title" maxFontSizeMultiplier={1}>
          Modicum
        </Text>
      )}
    </CapsuleRing>
  );
}
