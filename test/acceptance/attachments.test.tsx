import { screen } from '@testing-library/react-native';

import { BatonApi } from '@/services/api/generated';

import { createGroup, createTeam, listMessages } from '../support/apiFactories';
import { selectFile, tapAttachmentTile, touchVoiceButton } from '../support/attachmentInteractions';
import { openTab, tapControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openGroupOfThree() {
  const { ada, ben, cleo } = await createTeam();
  const group = await createGroup(ada, [ben, cleo]);
  const device = await renderApp(ada);
  await openTab('Chats');
  await tapControl(/^Launch team/);
  return { device, listReceivedMessages: () => listMessages(ben, group.id) };
}

test('check 10: a denied microphone shows the explainer, and text still sends', async () => {
  const { device, listReceivedMessages } = await openGroupOfThree();
  device.deniedPermissions.add('microphone');

  await touchVoiceButton('Grant');
  expect(await screen.findByRole('heading', { name: 'Turn on the microphone' })).toBeOnTheScreen();
  await tapControl('Open Settings');
  await typeText('Message', 'I’ll type it instead');
  await tapControl('Send');

  expect(device.links.openedUrls).toEqual(['app-settings:']);
  expect(await screen.findByRole('img', { name: 'Sent' })).toBeOnTheScreen();
  expect((await listReceivedMessages()).at(-1)).toMatchObject({ body: 'I’ll type it instead' });
});

test('check 12: a 120 MB file is blocked with the size limit, and nothing is uploaded', async () => {
  const startUpload = jest.spyOn(BatonApi.prototype, 'startUpload');
  const { device, listReceivedMessages } = await openGroupOfThree();
  selectFile(device, new Uint8Array(120 * 1024 * 1024), { fileName: 'footage.zip' });

  await tapAttachmentTile('File');

  expect(
    await screen.findByText('Files can be up to 100 MB. “footage.zip” is too large (120 MB).'),
  ).toBeOnTheScreen();
  expect(startUpload).not.toHaveBeenCalled();
  expect(device.fileSystem.listPaths()).toEqual([]);
  expect(await listReceivedMessages()).toMatchObject([{ kind: 'system' }]);
});
