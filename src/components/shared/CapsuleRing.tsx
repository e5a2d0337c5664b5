import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { opacity, useTheme } from '@/design-system';
import { NUTRIENTS } from '@/domain/nutrients';

import { CAPSULE_WIDTH, getCapsulePath, RING_VIEW_SIZE } from './capsule-geometry';

const CAPSULES = NUTRIENTS.map((nutrient) => ({
  kind: nutrient.kind,
  indexInKind: NUTRIENTS.filter(({ kind }) => kind === nutrient.kind).indexOf(nutrient),
}));

const TRACK_PATH = CAPSULES.map(({ kind, indexInKind }) =>
  getCapsulePath(kind, indexInKind, 1),
).join('');

// Capsules of one colour share a path, so an update changes four elements instead of 27.
const LAYERS = [
  { kind: 'vitamin', isFull: true },
  { kind: 'vitamin', isFull: false },
  { kind: 'mineral', isFull: true },
  { kind: 'mineral', isFull: false },
] as const;

const STROKE_PROPS = { strokeWidth: CAPSULE_WIDTH, strokeLinecap: 'round', fill: 'none' } as const;

function getLayerPath(layer: (typeof LAYERS)[number], fractions: readonly number[]): string {
  return CAPSULES.map(({ kind, indexInKind }, index) => {
    const fraction = Math.min(fractions[index] ?? 0, 1);
    const isInLayer = kind === layer.kind && fraction > 0 && (fraction === 1) === layer.isFull;
    return isInLayer ? getCapsulePath(kind, indexInKind, fraction) : '';
  }).join('');
}

interface CapsuleRingProps {
  diameter: number;
  /** total ÷ target for each nutrient, in the order of NUTRIENTS. */
  fractions: readonly number[];
  accessibleName: string;
  children?: ReactNode;
}

export function CapsuleRing({
  diameter,
  fractions,
  accessibleName,
  children,
}: CapsuleRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibleName}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg
        width={diameter}
        height={diameter}
        viewBox={`0 0 ${RING_VIEW_SIZE} ${RING_VIEW_SIZE}`}
        style={styles.drawing}
      >
        <Path d={TRACK_PATH} stroke={colors.sunken} {...STROKE_PROPS} />
        {LAYERS.map((layer, index) => {
          const path = getLayerPath(layer, fractions);
          if (path === '') return null;
          return (
            <Path
              key={index}
              d={path}
              stroke={colors[layer.kind]}
              strokeOpacity={layer.isFull ? 1 : opacity.partial}
              {...STROKE_PROPS}
            />
          );
        })}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
