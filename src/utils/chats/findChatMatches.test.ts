import {
  buildConversation,
  buildMember,
  partnerId,
  viewerId,
} from '../../../test/support/entityFactories';
import { findChatMatches } from './findChatMatches';

const viewer = buildMember('Zoe Adler', { userId: viewerId });
const partner = buildMember('Jörg Brandt', { userId: partnerId });
const memberWithoutChat = buildMember('Zoé Marin', { email: 'design@example.com' });
const directChat = buildConversation();
const group = buildConversation({
  id: 'group',
  kind: 'group',
  name: 'Café launch',
  directUserIds: undefined,
});
const candidates = {
  conversations: [directChat, group],
  activeMembers: [partner, viewer, memberWithoutChat],
  getMember: () => partner,
  userId: viewerId,
};

it.each([
  ['a direct chat by its partner, once', 'JORG', [directChat], []],
  ['a group by the words of its name in any order', ' launch  cafe', [group], []],
  ['a member without a chat, but not the viewer', 'zoe', [], [memberWithoutChat]],
  ['a member by email', 'Design@ ', [], [memberWithoutChat]],
  ['nobody by the domain of their email', 'example', [], []],
  ['everything for a blank query', ' ', [directChat, group], [memberWithoutChat]],
])('matches %s', (_description, query, conversations, members) => {
  expect(findChatMatches(query, candidates)).toEqual({ conversations, members });
});
