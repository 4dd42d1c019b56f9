import { buildMessage, getTimestamp, viewerId } from '../../../test/support/entityFactories';
import { getAllowedActions } from './messageRules';

function listActions(fields: object, isReadOnly = false) {
  const allowed = getAllowedActions(buildMessage(1, fields), { userId: viewerId, isReadOnly });
  return Object.keys(allowed)
    .filter((action) => allowed[action])
    .join(' ');
}

const own = { senderId: viewerId };

it.each([
  ['an incoming text', {}, 'react makeTask reply copy forward pin save'],
  ['an own text', own, 'react makeTask reply edit copy forward pin save showInfo delete'],
  ['a queued text', { ...own, pending: {} }, 'makeTask edit copy delete'],
  ['a failed text', { ...own, pending: { failure: {} } }, 'makeTask copy delete'],
  ['a deleted text', { ...own, deletedAt: getTimestamp(2) }, ''],
  [
    'an own task card',
    { ...own, kind: 'system', systemEvent: { type: 'task_card' } },
    'react reply pin save showInfo',
  ],
])('lists the actions for %s', (_name, fields, expected) => {
  expect(listActions(fields)).toBe(expected);
});

it('allows no reaction, reply, edit or pin in a read-only chat', () => {
  expect(listActions(own, true)).toBe('makeTask copy forward save showInfo delete');
});
