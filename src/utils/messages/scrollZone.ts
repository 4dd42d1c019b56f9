/** `bottom` follows new messages, `near` shows the jump button, `far` also collapses a header. */
export type ScrollZone = 'bottom' | 'near' | 'far';

const bottomDistanceDp = 48;
/** Exceeds what a collapsing header adds to the viewport, so that collapsing cannot undo itself. */
const farDistanceDp = 520;

interface ScrollMetrics {
  distanceToEndDp: number;
  /** False while the list follows a new message, which is briefly out of view. */
  isMovingAway: boolean;
}

export function getNextScrollZone(zone: ScrollZone, metrics: ScrollMetrics): ScrollZone {
  const { distanceToEndDp, isMovingAway } = metrics;
  if (distanceToEndDp <= bottomDistanceDp) {
    return 'bottom';
  }
  if (zone === 'far' || !isMovingAway) {
    return zone;
  }
  return distanceToEndDp > farDistanceDp ? 'far' : 'near';
}
