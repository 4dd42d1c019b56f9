import { createStore } from 'zustand';

import { createApi } from '@/services/api/createApi';
import type { BatonApi, Session } from '@/services/api/generated';
import { cacheStorageKey } from '@/services/cache/cachePersistence';
import type { DeviceServices } from '@/services/device/DeviceServices';

import { deleteSession, loadSession, saveSession } from './sessionStorage';
import { startUserServices, type UserServices } from './userServices';

type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; expiredEmail?: string }
  | { status: 'signedIn'; services: UserServices };

/** Starts and stops a user's services as the user signs in and out. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'restoring' }));
  /** For the requests that need no session. */
  readonly publicApi: BatonApi;

  constructor(private readonly device: DeviceServices) {
    this.publicApi = createApi(device.apiUrl);
  }

  async restoreSession(): Promise<void> {
    try {
      const session = await loadSession(this.device);
      if (session) {
        await this.startServices(session);
      }
    } finally {
      if (this.store.getState().status === 'restoring') {
        this.store.setState({ status: 'signedOut' }, true);
      }
    }
  }

  async signIn(session: Session): Promise<void> {
    await saveSession(this.device, session);
    await this.startServices(session);
  }

  /** Erases everything that the user stored on this device. It works offline. */
  async signOut(): Promise<void> {
    const services = this.stopServices();
    if (!services) {
      return;
    }
    this.store.setState({ status: 'signedOut' }, true);
    await deleteSession(this.device);
    const keys = await services.storage.getAllKeys();
    await Promise.all(keys.map((key) => services.storage.removeItem(key)));
    // The only copy of the token is gone, so a session that this fails to end is unusable.
    await Promise.allSettled([
      services.api.logOut({ query: { clientId: this.device.createUuid() } }),
    ]);
  }

  stopServices(): UserServices | undefined {
    const state = this.store.getState();
    const services = state.status === 'signedIn' ? state.services : undefined;
    services?.stop();
    return services;
  }

  private async startServices(session: Session): Promise<void> {
    const services = await startUserServices(this.device, session, () => {
      this.expireSession(services).catch(this.device.crashReporter.recordError);
    });
    this.stopServices();
    this.store.setState({ status: 'signedIn', services }, true);
  }

  /** Keeps the outbox and the drafts, which resume when the same user signs in again. */
  private async expireSession(services: UserServices): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signedIn' || state.services !== services) {
      return;
    }
    services.stop();
    this.store.setState({ status: 'signedOut', expiredEmail: services.initialProfile.email }, true);
    await deleteSession(this.device);
    await services.storage.removeItem(cacheStorageKey);
  }
}
