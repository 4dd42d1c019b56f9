import {
  buildConversation,
  buildMember,
  buildMessage,
} from '../../../test/support/entityFactories';
import { buildSearchRows } from './buildSearchRows';

const members = [...'abcdefg'].map((userId) => buildMember(userId, { userId }));
const matches = { conversations: [], members };
const messageResults = [{ message: buildMessage(1), conversation: buildConversation() }];

it('omits an empty section and truncates a long one to five rows', () => {
  const keys = buildSearchRows(matches, messageResults, []).map((row) => row.key);

  expect(keys).toEqual(['People', ...'abcde', 'People:expander', 'Messages', 'message-1']);
});

it('lists every row of an expanded section', () => {
  const keys = buildSearchRows(matches, [], ['People']).map((row) => row.key);

  expect(keys).toEqual(['People', ...'abcdefg']);
});
