import { clampOffset, getThumbnailSize } from './mediaLayout';

it.each([
  ['landscape', { width: 2000, height: 1000 }, { width: 250, height: 125 }],
  ['portrait', { width: 3000, height: 4000 }, { width: 225, height: 300 }],
  ['panoramic', { width: 9000, height: 100 }, { width: 250, height: 100 }],
  ['very tall', { width: 100, height: 9000 }, { width: 169, height: 300 }],
  ['unmeasured', {}, { width: 250, height: 188 }],
])('sizes a %s image', (_, size, expected) => {
  expect(getThumbnailSize(size, 250)).toEqual(expected);
});

it.each([
  [500, 1000, 300],
  [-500, 1000, -300],
  [50, 200, 0],
])('clamps offset=%i of contentLength=%i to %i', (offset, contentLength, expected) => {
  expect(clampOffset(offset, contentLength, 400)).toBe(expected);
});
