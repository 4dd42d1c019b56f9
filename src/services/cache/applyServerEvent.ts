import type { CacheContext } from './CacheContext';
import type { ServerEvent } from './ServerEvent';
import {
  applyConversationChange,
  applyReadReceipt,
  applySummaryChange,
  storeConversationStates,
  storeSummaries,
} from './updates/conversations';
import { storeDocs } from './updates/docs';
import { applyFeedRead, applyNewFeedItem, storeFeedItems } from './updates/feed';
import { applyMessageChange, storeMessages } from './updates/messages';
import { applyConversationRemoval, applyWorkspaceRemoval } from './updates/removals';
import { applyTaskChange, storeTasks } from './updates/tasks';
import {
  applyMemberChange,
  applyWorkspaceChange,
  storeMembers,
  storeProfile,
  storeWorkspace,
  storeWorkspaces,
} from './updates/workspaces';

/** The one way in which socket events, responses and catch-up results enter the cache. */
export function applyServerEvent(cache: CacheContext, { type, payload }: ServerEvent): void {
  switch (type) {
    case 'message:new':
    case 'message:state':
      return applyMessageChange(cache, payload);
    case 'messages:loaded':
      return storeMessages(cache, payload.conversationId, payload.messages);
    case 'doc:updated':
      return storeDocs(cache, [payload]);
    case 'docs:loaded':
      return storeDocs(cache, payload);
    case 'task:updated':
      return applyTaskChange(cache, payload);
    case 'tasks:loaded':
      return storeTasks(cache, payload);
    case 'feed:new':
      return applyNewFeedItem(cache, payload);
    case 'feed:read':
      return applyFeedRead(cache, payload);
    case 'feed:loaded':
      return storeFeedItems(cache, payload);
    case 'conversation:updated':
      return applyConversationChange(cache, payload);
    case 'conversation:removed':
      return applyConversationRemoval(cache, payload.conversationId);
    case 'conversations:loaded':
      return storeConversationStates(cache, payload);
    case 'participant:read':
      return applyReadReceipt(cache, payload);
    case 'summary:updated':
      return applySummaryChange(cache, payload);
    case 'summaries:loaded':
      return storeSummaries(cache, payload);
    case 'member:updated':
      return applyMemberChange(cache, payload);
    case 'members:loaded':
      return storeMembers(cache, payload.workspaceId, payload.members);
    case 'profile:updated':
      return storeProfile(cache, payload);
    case 'workspace:updated':
      return applyWorkspaceChange(cache, payload.workspaceId);
    case 'workspace:removed':
      applyWorkspaceRemoval(cache, payload.workspaceId);
      // A directory that was requested before the removal would bring the workspace back.
      return applyWorkspaceChange(cache, payload.workspaceId);
    case 'workspace:loaded':
      return storeWorkspace(cache, payload);
    case 'workspaces:loaded':
      return storeWorkspaces(cache, payload);
    default:
      throw new Error(`unknown server event: type=${type satisfies never}`);
  }
}
