import {
  buildConversation,
  buildMember,
  getTimestamp,
  partnerId,
  viewerId,
} from '../../../test/support/entityFactories';
import { getForwardTargets } from './getForwardTargets';

it('lists the chats in their order, then the members without a chat', () => {
  const group = buildConversation({ id: 'group', kind: 'group', directUserIds: undefined });
  const member = buildMember('Zoé Marin');
  const matches = { conversations: [buildConversation(), group], members: [member] };

  expect(getForwardTargets(matches, viewerId)).toEqual([
    { kind: 'member', id: partnerId },
    { kind: 'group', id: 'group', conversation: group },
    { kind: 'member', id: member.userId },
  ]);
});

it('omits a read-only chat', () => {
  const chat = buildConversation({
    participants: [{ userId: viewerId, lastReadAt: getTimestamp(0) }],
  });

  expect(getForwardTargets({ conversations: [chat], members: [] }, viewerId)).toEqual([]);
});
