import type { WorkspaceDirectory } from '@/services/api/generated';
import { queryKeys } from '@/services/cache/queryKeys';
import type { Unsubscribe } from '@/services/device/DeviceServices';

import { deleteDrafts, listDraftKeys } from './drafts';
import type { UserServices } from './userServices';

type LocalStores = Pick<
  UserServices,
  'queryClient' | 'outbox' | 'drafts' | 'preferences' | 'files'
>;

/** Records the open workspace for each new draft and outbox entry. */
function indexUnsentItems({ outbox, drafts, preferences }: LocalStores): void {
  const { workspaceId, workspaceIdsByItem = {} } = preferences.getState();
  const keys = [
    ...listDraftKeys(drafts.getState()),
    ...outbox.store.getState().entries.map(({ clientId }) => clientId),
  ];
  if (workspaceId && keys.some((key) => !workspaceIdsByItem[key])) {
    const entries = keys.map((key) => [key, workspaceIdsByItem[key] ?? workspaceId]);
    preferences.setState({ workspaceIdsByItem: Object.fromEntries(entries) });
  }
}

function deleteUnsentItems(stores: LocalStores, keptWorkspaceIds: Set<string>): void {
  const { outbox, drafts, preferences } = stores;
  const { workspaceIdsByItem = {} } = preferences.getState();
  const entries = Object.entries(workspaceIdsByItem);
  const deletedKeys = entries.filter(([, id]) => !keptWorkspaceIds.has(id)).map(([key]) => key);
  if (deletedKeys.length === 0) {
    return;
  }
  deleteDrafts(drafts, deletedKeys);
  deletedKeys.forEach((key) => outbox.discardEntry(key));
  preferences.setState({
    workspaceIdsByItem: Object.fromEntries(entries.filter(([, id]) => keptWorkspaceIds.has(id))),
  });
}

/**
 * Deletes the drafts and outbox entries of each workspace that the user has lost, and stores its
 * name for the picker's note. They have their own index, because the cache may not hold their
 * conversations any more.
 */
export function startWorkspaceCleanup(stores: LocalStores): Unsubscribe {
  const { queryClient, outbox, drafts, preferences, files } = stores;
  let previousDirectory = queryClient.getQueryData<WorkspaceDirectory>(queryKeys.workspaces);

  function handleCacheChange(): void {
    const directory = queryClient.getQueryData<WorkspaceDirectory>(queryKeys.workspaces);
    if (!directory || directory === previousDirectory) {
      return;
    }
    const workspaceIds = new Set(directory.workspaces.map(({ id }) => id));
    const lostWorkspace = previousDirectory?.workspaces.find(({ id }) => !workspaceIds.has(id));
    previousDirectory = directory;
    deleteUnsentItems(stores, workspaceIds);
    if (lostWorkspace) {
      preferences.setState({ formerWorkspaceName: lostWorkspace.name });
      // Downloads are not stored by workspace. Those of the others are fetched again when needed.
      files.eraseArea('cache');
      void queryClient.invalidateQueries({ queryKey: queryKeys.imageUris });
    }
  }

  const unsubscribeFunctions = [
    drafts.subscribe(() => indexUnsentItems(stores)),
    outbox.store.subscribe(() => indexUnsentItems(stores)),
    queryClient.getQueryCache().subscribe(handleCacheChange),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
