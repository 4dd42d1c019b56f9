import {
  buildConversation,
  buildMessage,
  buildSummary,
  conversationId,
  getTimestamp,
  viewerId,
  workspaceId,
} from '../../../../test/support/entityFactories';
import type { Command } from '../commands';
import { getDisplayedSavedMessages } from './pendingSavedMessages';

const conversation = buildConversation();
const firstMessagePage = {
  messages: [buildMessage(1)],
  conversations: [conversation],
  revision: 1,
};

/** The cached history holds messages 1 and 2. By default the server listed message 1. */
function getDisplayedIds({
  pages = [firstMessagePage],
  savedMessageIds = ['message-1'],
  summaryRevision = 1,
  commands = [] as Command[],
}) {
  const summary = {
    id: conversationId,
    confirmed: buildSummary({ savedMessageIds }),
    laterMessages: [],
  };
  return getDisplayedSavedMessages({
    userId: viewerId,
    workspaceId,
    pages,
    summaries: {
      revision: summaryRevision,
      rows: { [conversationId]: { value: summary, revision: summaryRevision } },
    },
    conversations: {
      revision: 1,
      rows: { [conversationId]: { value: conversation, revision: 1 } },
    },
    entries: commands.map((command, sequence) => ({
      clientId: `client-${sequence}`,
      sequence,
      createdAt: getTimestamp(10),
      command,
      attemptCount: 0,
    })),
    getCachedMessages: () => [buildMessage(1), buildMessage(2)],
  }).map((result) => result.message.id);
}

function buildSaveCommand(messageId: string, isSaved: boolean): Command {
  return { type: 'setMessageSaved', conversationId, messageId, isSaved };
}

it('adds a message whose save is queued, newest first', () => {
  const commands = [buildSaveCommand('message-2', true)];

  expect(getDisplayedIds({ commands })).toEqual(['message-2', 'message-1']);
});

it('omits a message whose unsave is queued', () => {
  expect(getDisplayedIds({ commands: [buildSaveCommand('message-1', false)] })).toEqual([]);
});

it('lists a message once after its unsave is undone', () => {
  const commands = [buildSaveCommand('message-1', false), buildSaveCommand('message-1', true)];

  expect(getDisplayedIds({ commands })).toEqual(['message-1']);
});

it('omits a message whose deletion is queued', () => {
  const commands: Command[] = [{ type: 'deleteMessage', conversationId, messageId: 'message-1' }];

  expect(getDisplayedIds({ commands })).toEqual([]);
});

it('follows a summary that arrived after the page was requested', () => {
  expect(getDisplayedIds({ savedMessageIds: ['message-2'], summaryRevision: 2 })).toEqual([
    'message-2',
  ]);
});

it('ignores a summary that is older than the page', () => {
  expect(getDisplayedIds({ savedMessageIds: ['message-2'] })).toEqual(['message-1']);
});

it('returns the cached saved messages when no page is loaded', () => {
  expect(getDisplayedIds({ pages: [], savedMessageIds: ['message-2'] })).toEqual(['message-2']);
});
