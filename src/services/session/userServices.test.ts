import { cacheStorageKey } from '@/services/cache/cachePersistence';
import { partialDownloadsPath } from '@/services/device/media/MediaServices';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { viewerId } from '../../../test/support/entityFactories';
import { startUserServices } from './userServices';
import { openUserStorage } from './userStorage';

const session = { token: 'token', profile: { id: viewerId } };

it('deletes the partial downloads of a terminated app', async () => {
  const device = createFakeDevice({ clock: createFakeClock(0) });
  const uri = device.fileSystem.createTemporaryFile(new Uint8Array(1));
  await device.fileSystem.importFile(uri, partialDownloadsPath, 'partial');

  const services = await startUserServices(device, session, jest.fn());
  services.stop();

  expect(device.fileSystem.listPaths()).toEqual([]);
});

it('starts with an unreadable cache, and reports it', async () => {
  const device = createFakeDevice({ clock: createFakeClock(0) });
  await openUserStorage(device.storage, viewerId).setItem(cacheStorageKey, '{"version":');

  const services = await startUserServices(device, session, jest.fn());
  services.stop();

  expect(device.crashReporter.recordedErrors.map(({ name }) => name)).toEqual(['SyntaxError']);
});
