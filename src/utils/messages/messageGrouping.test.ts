import { buildMessage, viewerId } from '../../../test/support/entityFactories';
import { getMessageGrouping } from './messageGrouping';

it.each([
  ['the same sender within ten minutes', buildMessage(1), false],
  ['the same sender more than ten minutes earlier', buildMessage(0), true],
  ['another sender', buildMessage(600, { senderId: viewerId }), true],
  ['a notice', buildMessage(600, { kind: 'system', systemEvent: { type: 'task_accepted' } }), true],
])('groups a message that follows %s', (_name, previous, startsGroup) => {
  expect(getMessageGrouping(buildMessage(601), previous, 'UTC')).toEqual({
    startsDay: false,
    startsGroup,
  });
});

it.each([
  ['Europe/Berlin', true],
  ['America/New_York', false],
])('starts a day at midnight in %s', (timezone, expected) => {
  const previous = buildMessage(1, { createdAt: '2027-01-12T22:59:00.000Z' });
  const message = buildMessage(2, { createdAt: '2027-01-12T23:01:00.000Z' });
  expect(getMessageGrouping(message, previous, timezone).startsDay).toBe(expected);
});

it('starts no day for a message that has been unsent since yesterday', () => {
  expect(getMessageGrouping(buildMessage(-86_400), buildMessage(1), 'UTC').startsDay).toBe(false);
});
