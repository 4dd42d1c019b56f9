import { buildFeedItem } from '../../../test/support/entityFactories';
import { buildFeedRows } from './feedRows';

const feedItems = [
  buildFeedItem({ id: 'third', createdAt: '2027-01-12T09:00:00.000Z' }),
  buildFeedItem({ id: 'second', createdAt: '2027-01-11T23:30:00.000Z' }),
  buildFeedItem({ id: 'first', createdAt: '2027-01-11T22:30:00.000Z' }),
];

it.each([
  ['Europe/Berlin', ['newestDay', 'third', 'second', '2027-01-11', 'first']],
  ['America/New_York', ['newestDay', 'third', '2027-01-11', 'second', 'first']],
  ['Asia/Tokyo', ['newestDay', 'third', 'second', 'first']],
])('groups items by the calendar day in %s', (timezone, expectedKeys) => {
  expect(buildFeedRows(feedItems, timezone).map((row) => row.key)).toEqual(expectedKeys);
});
