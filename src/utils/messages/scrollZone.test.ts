import { getNextScrollZone } from './scrollZone';

it.each([
  ['bottom', 100, true, 'bottom'],
  ['bottom', 200, true, 'near'],
  ['bottom', 600, false, 'bottom'],
  ['near', 600, true, 'far'],
  ['far', 200, true, 'far'],
  ['far', 100, false, 'bottom'],
])(
  'moves from %s at %d dp, with isMovingAway=%s, to %s',
  (zone, distanceToEndDp, isMovingAway, expected) => {
    expect(getNextScrollZone(zone, { distanceToEndDp, viewportHeightDp: 600, isMovingAway })).toBe(
      expected,
    );
  },
);
