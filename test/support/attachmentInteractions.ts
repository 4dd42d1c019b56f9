import { act, fireEvent, screen } from '@testing-library/react-native';

import type { LocalFile } from '@/services/device/media/MediaServices';

import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { tapControl } from './interactions';

/** Adds a file, by default report.pdf, to what the next picker returns. */
export function selectFile(
  device: FakeDevice,
  content: Uint8Array,
  fields: Partial<LocalFile> = {},
) {
  const uri = device.fileSystem.createTemporaryFile(content);
  const file = {
    uri,
    fileName: 'report.pdf',
    mime: 'application/pdf',
    sizeBytes: content.length,
    ...fields,
  };
  device.nextSelection.push(file);
  return file;
}

export async function tapAttachmentTile(label: string) {
  await tapControl('Attach');
  await tapControl(label);
}

/** The coordinates are relative to where the touch began. */
export async function touchVoiceButton(
  phase: 'Grant' | 'Move' | 'Release' | 'Terminate',
  { pageX = 0, pageY = 0 } = {},
) {
  const button = await screen.findByRole('button', { name: 'Record voice message' });
  await act(async () => fireEvent(button, `responder${phase}`, { nativeEvent: { pageX, pageY } }));
}
