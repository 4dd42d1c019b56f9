import type { LocalFile } from '@/services/device/media/MediaServices';

import { storeBlob } from './browserFileSystem';

/** Saves an image, or the current frame of a video or canvas, as a JPEG. */
export async function saveFrame(source: ImageBitmapSource, maxSide: number): Promise<LocalFile> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const mime = 'image/jpeg';
  const uri = await storeBlob(await canvas.convertToBlob({ type: mime }));
  return { uri, fileName: 'Photo.jpg', mime, width, height };
}
