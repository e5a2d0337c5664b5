/** The side of the square viewBox that the paths are drawn in. */
export const RING_VIEW_SIZE = 200;
export const CAPSULE_WIDTH = 11;

const CENTER = RING_VIEW_SIZE / 2;
const OUTER_RADIUS = CENTER - CAPSULE_WIDTH / 2;
const INNER_RADIUS = 75;
const CAPSULE_COUNT = 27;

/**
 * Returns the SVG path of one capsule, to be stroked with round caps. Vitamins run anticlockwise
 * from the top and minerals clockwise. fraction is the filled part, measured from the inner end.
 */
export function getCapsulePath(
  kind: 'vitamin' | 'mineral',
  indexInKind: number,
  fraction: number,
): string {
  const direction = kind === 'mineral' ? 1 : -1;
  const angle = (direction * (indexInKind + 0.5) * 2 * Math.PI) / CAPSULE_COUNT;
  const formatPoint = (distance: number): string =>
    `${(CENTER + distance * Math.sin(angle)).toFixed(2)} ${(CENTER - distance * Math.cos(angle)).toFixed(2)}`;
  return `M${formatPoint(INNER_RADIUS)}L${formatPoint(INNER_RADIUS + (OUTER_RADIUS - INNER_RADIUS) * fraction)}`;
}
