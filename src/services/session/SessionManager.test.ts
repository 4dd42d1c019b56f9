import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { viewerId } from '../../../test/support/entityFactories';
import { SessionManager } from './SessionManager';

it('clears the image cache at sign-out', async () => {
  const clearImageCache = jest.fn();
  const manager = new SessionManager(
    createFakeDevice({ clock: createFakeClock(0), clearImageCache }),
  );
  await manager.signIn({ token: 'token', profile: { id: viewerId } });
  jest.spyOn(manager.store.getState().services.api, 'logOut').mockResolvedValue({});

  await manager.signOut();

  expect(clearImageCache).toHaveBeenCalledTimes(1);
});
