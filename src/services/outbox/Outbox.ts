import { createStore, type StoreApi } from 'zustand';

import {
  getFailure,
  isLocalFailure,
  isRefusal,
  type RequestFailure,
} from '@/services/api/requestFailure';
import { createTimer, type Timer } from '@/services/device/createTimer';
import type {
  DeviceServices,
  KeyValueStorage,
  Unsubscribe,
} from '@/services/device/DeviceServices';
import type { ConnectionStore } from '@/services/realtime/connection';

import {
  dependsOnCommand,
  getCompensation,
  getReplacementKey,
  hasUserContent,
} from './commandRules';
import type { Command, OutboxEntry } from './commands';
import { deleteEntry, saveEntry } from './outboxStorage';
import { getDueTime, getQueueHeads, getRetryDelayMs } from './scheduling';

/** What a command that takes many requests needs from the outbox. */
interface Attempt {
  /** Aborts when the entry is discarded or sending stops. */
  signal: AbortSignal;
  /** Stops showing an earlier attempt's failure, once this one advances. */
  clearFailure: () => void;
}

interface OutboxDependencies {
  device: Pick<DeviceServices, 'clock' | 'createUuid' | 'crashReporter'>;
  storage: KeyValueStorage;
  connection: ConnectionStore;
  /** Sends the entry's command and applies the response to the cache. */
  sendEntry: (entry: OutboxEntry, attempt: Attempt) => Promise<void>;
}

type RefusalListener = (failure: RequestFailure, command: Command) => void;

/** One user's writes that the server has not confirmed, and the loop that sends them. */
export class Outbox {
  readonly store: StoreApi<{ entries: OutboxEntry[] }>;

  private readonly inFlight = new Map<string, OutboxEntry & { abort: () => void }>();
  private readonly refusalListeners = new Set<RefusalListener>();
  private readonly sendTimer: Timer;
  private isRunning = false;

  constructor(
    restoredEntries: OutboxEntry[],
    private readonly dependencies: OutboxDependencies,
  ) {
    this.store = createStore(() => ({ entries: restoredEntries }));
    this.sendTimer = createTimer(dependencies.device.clock);
  }

  startSending(): Unsubscribe {
    this.isRunning = true;
    const unsubscribe = this.dependencies.connection.subscribe((state, previousState) => {
      if (state.status === 'connected' && previousState.status !== 'connected') {
        this.setEntries(this.getEntries().map((entry) => ({ ...entry, retryAt: undefined })));
      }
      this.sendDueEntries();
    });
    this.sendDueEntries();
    return () => {
      this.isRunning = false;
      unsubscribe();
      this.inFlight.forEach(({ abort }) => abort());
      this.sendTimer.cancel();
    };
  }

  /** Returns the new entry's `clientId`. */
  enqueueCommand(
    command: Command,
    options?: Pick<OutboxEntry, 'notBefore' | 'isCompensation'>,
  ): string {
    const { clock, createUuid } = this.dependencies.device;
    const replacementKey = getReplacementKey(command);
    if (replacementKey) {
      this.removeEntries(
        (entry) => entry.attemptCount === 0 && getReplacementKey(entry.command) === replacementKey,
      );
    }
    const entry: OutboxEntry = {
      clientId: createUuid(),
      sequence: (this.getEntries().at(-1)?.sequence ?? 0) + 1,
      createdAt: new Date(clock.getNow()).toISOString(),
      command,
      attemptCount: 0,
      ...options,
    };
    this.setEntries([...this.getEntries(), entry]);
    this.reportRejection(saveEntry(this.dependencies.storage, entry));
    this.sendDueEntries();
    return entry.clientId;
  }

  /** Sends a failed, delayed or held entry now. `command` replaces one that was refused or unsent. */
  retryEntry(clientId: string, command?: Command): void {
    this.reportRejection(
      this.updateEntry(clientId, {
        failure: undefined,
        retryAt: undefined,
        notBefore: undefined,
        isHeld: undefined,
        ...(command && { command }),
      }),
    );
    this.sendDueEntries();
  }

  /** Keeps an entry from being sent until `retryEntry` or a restart. */
  holdEntry(clientId: string): void {
    this.reportRejection(this.updateEntry(clientId, { isHeld: true }));
  }

  /** Removes an entry, with the commands of the conversation or doc that it would have created. */
  discardEntry(clientId: string): void {
    const entry = this.getEntries().find((candidate) => candidate.clientId === clientId);
    if (!entry) {
      return;
    }
    this.inFlight.get(clientId)?.abort();
    this.removeEntries(
      (candidate) => candidate === entry || dependsOnCommand(candidate.command, entry.command),
    );
    const compensation = getCompensation(entry.command);
    if (compensation && entry.attemptCount > 0 && !isRefusal(entry.failure)) {
      this.enqueueCommand(compensation, { isCompensation: true });
    }
    this.sendDueEntries();
  }

  subscribeToRefusals(listener: RefusalListener): Unsubscribe {
    this.refusalListeners.add(listener);
    return () => this.refusalListeners.delete(listener);
  }

  private sendDueEntries(): void {
    this.sendTimer.cancel();
    if (!this.isRunning || !this.dependencies.connection.getState().hasNetwork) {
      return;
    }
    const now = this.dependencies.device.clock.getNow();
    const heads = getQueueHeads(this.getEntries(), [...this.inFlight.values()]);
    for (const entry of heads.filter((head) => getDueTime(head) <= now)) {
      void this.attemptEntry(entry);
    }
    const laterDueTimes = heads.map(getDueTime).filter((dueTime) => dueTime > now);
    if (laterDueTimes.length > 0) {
      this.sendTimer.start(() => this.sendDueEntries(), Math.min(...laterDueTimes) - now);
    }
  }

  private async attemptEntry(entry: OutboxEntry): Promise<void> {
    const { clientId } = entry;
    const attemptCount = entry.attemptCount + 1;
    const controller = new AbortController();
    this.inFlight.set(clientId, { ...entry, abort: () => controller.abort() });
    try {
      await this.updateEntry(clientId, { attemptCount });
      if (this.isRunning) {
        await this.dependencies.sendEntry(entry, {
          signal: controller.signal,
          clearFailure: () => this.clearFailure(clientId),
        });
        this.removeEntries((candidate) => candidate.clientId === clientId);
      }
    } catch (error) {
      const failure = getFailure(error);
      if (isLocalFailure(failure)) {
        this.dependencies.device.crashReporter.recordError(error as Error);
      }
      if (isRefusal(failure)) {
        this.recordRefusal(entry, failure);
      } else {
        this.scheduleRetry({ ...entry, attemptCount }, failure);
      }
    }
    this.inFlight.delete(clientId);
    this.sendDueEntries();
  }

  private clearFailure(clientId: string): void {
    if (this.getEntries().some((entry) => entry.clientId === clientId && entry.failure)) {
      this.reportRejection(this.updateEntry(clientId, { failure: undefined }));
    }
  }

  /** A refused entry stays only if removing it would lose the user's content. */
  private recordRefusal(entry: OutboxEntry, failure: RequestFailure): void {
    if (hasUserContent(entry.command)) {
      this.reportRejection(this.updateEntry(entry.clientId, { failure }));
    } else {
      this.removeEntries(({ clientId }) => clientId === entry.clientId);
    }
    if (!entry.isCompensation) {
      this.refusalListeners.forEach((listener) => listener(failure, entry.command));
    }
  }

  private scheduleRetry({ clientId, attemptCount }: OutboxEntry, failure: RequestFailure): void {
    const { connection, device } = this.dependencies;
    const isOffline = failure.code === 'network' && connection.getState().status !== 'connected';
    const isWaiting = isOffline || failure.status === 401;
    this.reportRejection(
      this.updateEntry(clientId, {
        failure: isWaiting ? undefined : failure,
        retryAt: device.clock.getNow() + getRetryDelayMs(attemptCount),
      }),
    );
  }

  private getEntries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.store.setState({ entries });
  }

  /** Changes the store at once and resolves when the change is stored. */
  private async updateEntry(clientId: string, changes: Partial<OutboxEntry>): Promise<void> {
    const entry = this.getEntries().find((candidate) => candidate.clientId === clientId);
    if (entry) {
      const updatedEntry = { ...entry, ...changes };
      this.setEntries(this.getEntries().map((other) => (other === entry ? updatedEntry : other)));
      await saveEntry(this.dependencies.storage, updatedEntry);
    }
  }

  private removeEntries(shouldRemove: (entry: OutboxEntry) => boolean): void {
    for (const entry of this.getEntries().filter(shouldRemove)) {
      this.reportRejection(deleteEntry(this.dependencies.storage, entry.clientId));
    }
    this.setEntries(this.getEntries().filter((entry) => !shouldRemove(entry)));
  }

  private reportRejection(storageWrite: Promise<void>): void {
    storageWrite.catch(this.dependencies.device.crashReporter.recordError);
  }
}
