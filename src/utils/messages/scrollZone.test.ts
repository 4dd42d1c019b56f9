import { getNextScrollZone } from './scrollZone';

it.each([
  ['bottom', 48, true, 'bottom'],
  ['bottom', 200, true, 'near'],
  ['bottom', 600, false, 'bottom'],
  ['near', 600, true, 'far'],
  ['far', 200, true, 'far'],
  ['far', 48, false, 'bottom'],
])(
  'moves from %s at %d dp, with isMovingAway=%s, to %s',
  (zone, distanceToEndDp, isMovingAway, expected) => {
    expect(getNextScrollZone(zone, { distanceToEndDp, isMovingAway })).toBe(expected);
  },
);
