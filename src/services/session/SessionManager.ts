import { createStore } from 'zustand';

import { createApi } from '@/services/api/createApi';
import type { BatonApi, Session } from '@/services/api/generated';
import { cacheStorageKey } from '@/services/cache/cachePersistence';
import type { DeviceServices } from '@/services/device/DeviceServices';
import type { SetupStep } from '@/utils/accounts/getSetupSteps';

import { deleteSession, loadSession, saveSession } from './sessionStorage';
import { startUserServices, type UserServices } from './userServices';

/** Why the user is signed out, if they did not simply ask for it. */
export type SignOutReason = { type: 'expired'; email: string } | { type: 'deleted' };

type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; services: UserServices; setupSteps: SetupStep[] };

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
        await this.startServices(session, []);
      }
    } finally {
      if (this.store.getState().status === 'restoring') {
        this.store.setState({ status: 'signedOut' }, true);
      }
    }
  }

  /** A user who is still signed in is signed out first. */
  async signIn(session: Session, setupSteps: SetupStep[] = []): Promise<void> {
    await this.signOut();
    await saveSession(this.device, session);
    await this.startServices(session, setupSteps);
  }

  completeSetupStep(step: SetupStep): void {
    const state = this.store.getState();
    if (state.status === 'signedIn') {
      this.store.setState({ setupSteps: state.setupSteps.filter((other) => other !== step) });
    }
  }

  /** Erases everything that the user stored on this device. It works offline. */
  async signOut(): Promise<void> {
    const services = this.getServices();
    if (!services) {
      return;
    }
    await this.eraseUser(services);
    // The only copy of the token is gone, so a session that this fails to end is unusable.
    void Promise.allSettled([
      services.api.logOut({ query: { clientId: this.device.createUuid() } }),
    ]);
  }

  /** Takes `services`, because deleting an account can expire its session before the response. */
  async eraseUser(services: UserServices, reason?: SignOutReason): Promise<void> {
    const isAnotherUserSignedIn = (this.getServices() ?? services) !== services;
    if (!isAnotherUserSignedIn) {
      await this.endSession(services, reason);
    }
    const keys = await services.storage.getAllKeys();
    await Promise.all(keys.map((key) => services.storage.removeItem(key)));
    services.files.eraseArea('documents');
    await this.eraseDownloads(services);
  }

  /** Restarts the user's services with an empty cache. The outbox and the drafts are kept. */
  async resetCache(): Promise<void> {
    const services = this.getServices();
    services?.stop();
    await services?.storage.removeItem(cacheStorageKey);
    this.store.setState({ status: 'restoring' }, true);
    await this.restoreSession();
  }

  stopServices(): void {
    this.getServices()?.stop();
  }

  private getServices(): UserServices | undefined {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.services : undefined;
  }

  private async startServices(session: Session, setupSteps: SetupStep[]): Promise<void> {
    const services = await startUserServices(this.device, session, () => {
      this.expireSession(services).catch(this.device.crashReporter.recordError);
    });
    this.stopServices();
    this.store.setState({ status: 'signedIn', services, setupSteps }, true);
  }

  /** Keeps the outbox and the drafts, which resume when the same user signs in again. */
  private async expireSession(services: UserServices): Promise<void> {
    if (this.getServices() === services) {
      await this.endSession(services, { type: 'expired', email: services.initialProfile.email });
      await services.storage.removeItem(cacheStorageKey);
      await this.eraseDownloads(services);
    }
  }

  private async eraseDownloads(services: UserServices): Promise<void> {
    services.files.eraseArea('cache');
    await this.device.clearImageCache();
  }

  private async endSession(services: UserServices, reason?: SignOutReason): Promise<void> {
    services.stop();
    this.store.setState({ status: 'signedOut', reason }, true);
    await deleteSession(this.device);
  }
}
