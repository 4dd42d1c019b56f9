import type { StoreApi } from 'zustand';

import { createApi } from '@/services/api/createApi';
import type { Profile, Session } from '@/services/api/generated';
import { AttachmentFiles } from '@/services/attachments/AttachmentFiles';
import { sendAttachment } from '@/services/attachments/sendAttachment';
import { startUnsentFileCleanup } from '@/services/attachments/startUnsentFileCleanup';
import { Transfers } from '@/services/attachments/Transfers';
import { VoicePlayback } from '@/services/attachments/VoicePlayback';
import type { CacheContext } from '@/services/cache/CacheContext';
import { restoreCache, startCachePersistence } from '@/services/cache/cachePersistence';
import { createQueryClient } from '@/services/cache/createQueryClient';
import { refreshQueries } from '@/services/cache/refreshQueries';
import type { DeviceServices, RealtimeSocket } from '@/services/device/DeviceServices';
import { partialDownloadsPath } from '@/services/device/media/MediaServices';
import { WhiteboardDrafts } from '@/services/docs/WhiteboardDrafts';
import {
  createNotificationStore,
  type NotificationStore,
} from '@/services/notifications/createNotificationStore';
import { Outbox } from '@/services/outbox/Outbox';
import { loadEntries } from '@/services/outbox/outboxStorage';
import { sendCommand } from '@/services/outbox/sendCommand';
import {
  createConnectionStore,
  startConnection,
  type ConnectionStore,
} from '@/services/realtime/connection';
import { TypingTracker } from '@/services/realtime/TypingTracker';
import { createEmitter, type Emitter } from '@/utils/createEmitter';
import type { TabFilter } from '@/utils/tasks/taskFilters';

import { applyPurge } from './applyPurge';
import { emptyDrafts, type Drafts } from './drafts';
import { loadPersistedStore } from './loadPersistedStore';
import { startAccessCheck } from './startAccessCheck';
import { startWorkspaceCleanup } from './startWorkspaceCleanup';
import { openUserStorage, type UserStorage } from './userStorage';

interface Preferences {
  /** The workspace that was open last. */
  workspaceId?: string;
  /** The filter that the Tasks tab showed last. */
  taskFilter?: TabFilter;
  /** The workspace that the user lost last, until they have seen the picker's note about it. */
  formerWorkspaceName?: string;
  /** The workspace of each draft, by its key, and of each outbox entry, by its `clientId`. */
  workspaceIdsByItem?: Record<string, string>;
}

/** Everything that exists once per signed-in user. None of it is shared with the next user. */
export interface UserServices extends CacheContext {
  /** The profile at sign-in. `useProfile` returns the current one. */
  initialProfile: Profile;
  storage: UserStorage;
  socket: RealtimeSocket;
  connection: ConnectionStore;
  typing: TypingTracker;
  notifications: NotificationStore;
  outbox: Outbox;
  files: AttachmentFiles;
  transfers: Transfers;
  voicePlayback: VoicePlayback;
  drafts: StoreApi<Drafts>;
  whiteboardDrafts: WhiteboardDrafts;
  preferences: StoreApi<Preferences>;
  /** Emits during `stop`, while `storage` still accepts writes. Screens unmount only after that. */
  beforeStorageClose: Emitter<void>;
  stop: () => void;
}

export async function startUserServices(
  device: DeviceServices,
  { token: sessionToken, profile }: Session,
  onSessionExpired: () => void,
): Promise<UserServices> {
  const storage = openUserStorage(device.storage, profile.id);
  const api = createApi(device.apiUrl, { sessionToken, onSessionExpired });
  const queryClient = createQueryClient();
  const cache: CacheContext = { userId: profile.id, api, queryClient, purges: createEmitter() };
  const whiteboardDrafts = new WhiteboardDrafts(device, storage);
  const [entries, drafts, preferences] = await Promise.all([
    loadEntries(storage),
    loadPersistedStore(storage, 'drafts', emptyDrafts),
    loadPersistedStore<Preferences>(storage, 'preferences', {}),
    whiteboardDrafts.restoreDrafts(),
    // The server holds everything in the cache, so an unreadable one must not block the start.
    restoreCache(queryClient, storage).catch(device.crashReporter.recordError),
  ]);

  // Terminating the app during a download leaves its file behind.
  device.fileSystem.deleteDirectory(partialDownloadsPath);

  const socket = device.createSocket(device.apiUrl, sessionToken);
  const connection = createConnectionStore();
  const typing = new TypingTracker(socket, device.clock, profile.id);
  const files = new AttachmentFiles(device, profile.id);
  const transfers = new Transfers(device, api, files);
  const voicePlayback = new VoicePlayback(device, transfers);
  const outbox = new Outbox(entries, {
    device,
    storage,
    connection,
    sendEntry: async ({ clientId, command }, { signal, clearFailure }) => {
      if (command.type === 'sendAttachment') {
        const options = { clientId, signal, onChunkStored: clearFailure };
        return sendAttachment({ ...cache, files, transfers }, command, options);
      }
      return sendCommand(cache, clientId, command);
    },
  });
  const stores = {
    ...cache,
    outbox,
    files,
    transfers,
    voicePlayback,
    drafts,
    whiteboardDrafts,
    preferences,
  };

  const beforeStorageClose = createEmitter<void>();
  const stopFunctions = [
    // A refusal means that the cache is behind the server.
    outbox.subscribeToRefusals(() => void refreshQueries(queryClient)),
    cache.purges.subscribe((purge) => applyPurge(stores, purge)),
    startAccessCheck(stores),
    startWorkspaceCleanup(stores),
    startUnsentFileCleanup(outbox, files, transfers),
    outbox.startSending(),
    startConnection(connection, socket, cache, device),
    startCachePersistence(queryClient, storage, device),
    () => beforeStorageClose.emit(),
    storage.close,
    () => files.close(),
    () => transfers.cancelDownloads(() => true),
    () => queryClient.clear(),
  ];
  return {
    ...stores,
    initialProfile: profile,
    storage,
    socket,
    connection,
    typing,
    notifications: createNotificationStore(socket, device),
    beforeStorageClose,
    stop: () => stopFunctions.forEach((stopFunction) => stopFunction()),
  };
}
