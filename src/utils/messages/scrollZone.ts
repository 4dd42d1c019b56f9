/** `bottom` follows new messages, `near` shows the jump button, `far` also collapses a header. */
export type ScrollZone = 'bottom' | 'near' | 'far';

/** The height of the bottom zone, as a share of the viewport's. */
export const bottomZoneRatio = 0.2;

/** Exceeds what a collapsing header adds to the viewport, so that collapsing cannot undo itself. */
const farDistanceDp = 520;

interface ScrollMetrics {
  distanceToEndDp: number;
  viewportHeightDp: number;
  /** False while the list follows a new message, which is briefly out of view. */
  isMovingAway: boolean;
}

export function getNextScrollZone(zone: ScrollZone, metrics: ScrollMetrics): ScrollZone {
  const { distanceToEndDp, viewportHeightDp, isMovingAway } = metrics;
  if (distanceToEndDp <= viewportHeightDp * bottomZoneRatio) {
    return 'bottom';
  }
  if (zone === 'far' || !isMovingAway) {
    return zone;
  }
  return distanceToEndDp > farDistanceDp ? 'far' : 'near';
}
