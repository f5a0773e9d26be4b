const EDGE_ZONE_WIDTH = 32;
const MIN_DRAG_DISTANCE = 6;
const MAX_SPEED_PT_PER_MS = 0.36;

/** The viewport x of the leftmost and rightmost dragged points when a drag started. */
export interface DragExtent {
  readonly minX: number;
  readonly maxX: number;
}

/**
 * The scroll velocity in points a millisecond, which grows with the depth of the dragged extent in
 * the edge zone ahead of it. A drag that starts inside a zone counts only the distance moved, so a
 * fine adjustment there does not scroll.
 */
export function getEdgeScrollVelocity(
  { minX, maxX }: DragExtent,
  translationX: number,
  viewportWidth: number,
): number {
  'worklet';
  const startGap = translationX > 0 ? viewportWidth - maxX : minX;
  const depth = Math.abs(translationX) - Math.max(startGap - EDGE_ZONE_WIDTH, MIN_DRAG_DISTANCE);
  const fraction = Math.min(Math.max(depth / EDGE_ZONE_WIDTH, 0), 1);
  return Math.sign(translationX) * fraction * MAX_SPEED_PT_PER_MS;
}
