import type { LocalFile, Pickers } from '@/services/device/media/MediaServices';

import { storeBlob } from './browserFileSystem';
import { saveFrame } from './saveFrame';

async function chooseFiles<Result>(
  options: { accept?: string; multiple?: boolean },
  convertFile: (file: File) => Promise<Result>,
): Promise<Result[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], (file) => convertFile(file)));
}

async function storeFile(file: File): Promise<LocalFile> {
  const mime = file.type || 'application/octet-stream';
  return { uri: await storeBlob(file), fileName: file.name, mime, sizeBytes: file.size };
}

async function storeVideo(file: File): Promise<LocalFile> {
  const stored = await storeFile(file);
  const video = Object.assign(document.createElement('video'), { src: stored.uri, muted: true });
  await video.play();
  video.pause();
  const poster = await saveFrame(video, 720);
  const { width, height } = poster;
  return { ...stored, width, height, poster, durationSec: Math.round(video.duration) };
}

export const browserPickers: Pickers = {
  pickFiles: () => chooseFiles({ multiple: true }, storeFile),
  pickPhotos: () =>
    chooseFiles({ accept: 'image/*', multiple: true }, (file) =>
      saveFrame(file, 2048).catch((error: Error) => ({ fileName: file.name, error })),
    ),
  pickVideos: () => chooseFiles({ accept: 'video/mp4,video/quicktime' }, storeVideo),
  pickAvatar: () => chooseFiles({ accept: 'image/*' }, (file) => saveFrame(file, 512)),
};
