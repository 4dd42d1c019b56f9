import type { Stroke } from '@/services/api/generated';
import type { MessageReference } from '@/services/cache/Purge';
import type { DeviceServices, KeyValueStorage } from '@/services/device/DeviceServices';
import { loadPrefixedValues } from '@/services/session/userStorage';

/** A draft can take a megabyte, so each has its own key, apart from the drafts of typed text. */
const keyPrefix = 'whiteboards/';
const formatVersion = 1;

/** Replaces the message id in the target of a whiteboard that is not posted yet. */
export const newWhiteboardId = 'new';

export interface WhiteboardDraft {
  /** The message that holds the whiteboard. */
  target: MessageReference;
  /** The title of a whiteboard that is not posted yet. Renaming a posted one is saved at once. */
  title?: string;
  /** The saved strokes from which the unsaved changes started. */
  baseStrokes: Stroke[];
  strokes: Stroke[];
}

interface StoredDraft {
  version: number;
  draft: WhiteboardDraft;
}

function getKey({ conversationId, id }: MessageReference): string {
  return `${keyPrefix}${conversationId}/${id}`;
}

/** One user's unsaved whiteboard changes, which survive the termination of the app. */
export class WhiteboardDrafts {
  private readonly draftsByKey = new Map<string, WhiteboardDraft>();

  constructor(
    private readonly device: Pick<DeviceServices, 'crashReporter'>,
    private readonly storage: KeyValueStorage,
  ) {}

  async restoreDrafts(): Promise<void> {
    for (const { draft } of await loadPrefixedValues<StoredDraft>(this.storage, keyPrefix)) {
      this.draftsByKey.set(getKey(draft.target), draft);
    }
  }

  listTargets(): MessageReference[] {
    return [...this.draftsByKey.values()].map((draft) => draft.target);
  }

  findDraft(target: MessageReference): WhiteboardDraft | undefined {
    return this.draftsByKey.get(getKey(target));
  }

  storeDraft(draft: WhiteboardDraft): void {
    const key = getKey(draft.target);
    const storedDraft: StoredDraft = { version: formatVersion, draft };
    this.draftsByKey.set(key, draft);
    this.storage
      .setItem(key, JSON.stringify(storedDraft))
      .catch(this.device.crashReporter.recordError);
  }

  deleteDraft(target: MessageReference): void {
    const key = getKey(target);
    this.draftsByKey.delete(key);
    this.storage.removeItem(key).catch(this.device.crashReporter.recordError);
  }
}
