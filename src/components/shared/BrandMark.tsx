import type { ReactNode } from 'react';

import { Text } from '@/design-system';
import { NUTRIENTS } from '@/domain/nutrients';

import { CapsuleRing } from './CapsuleRing';

const MIN_DIAMETER_FOR_TITLE = 220;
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
        <Text
          variant={diameter < MIN_DIAMETER_FOR_TITLE ? 'heading' : 'title'}
          maxFontSizeMultiplier={1}
        >
          Modicum
        </Text>
      )}
    </CapsuleRing>
  );
}
