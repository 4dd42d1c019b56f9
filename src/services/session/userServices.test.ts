import { cacheStorageKey } from '@/services/cache/cachePersistence';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { viewerId } from '../../../test/support/entityFactories';
import { startUserServices } from './userServices';
import { openUserStorage } from './userStorage';

it('starts with an unreadable cache, and reports it', async () => {
  const device = createFakeDevice({ clock: createFakeClock(0) });
  await openUserStorage(device.storage, viewerId).setItem(cacheStorageKey, '{"version":');

  const services = await startUserServices(
    device,
    { token: 'token', profile: { id: viewerId } },
    jest.fn(),
  );
  services.stop();

  expect(device.crashReporter.recordedErrors.map(({ name }) => name)).toEqual(['SyntaxError']);
});
