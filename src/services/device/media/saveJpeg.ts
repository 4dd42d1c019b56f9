import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';

import type { LocalFile } from './MediaServices';

const jpegQuality = 0.8;

/**
 * Writes an upright JPEG whose longer side has at most `maxSide` pixels. The copy has no
 * metadata, so it does not reveal where a photo was taken.
 */
export async function saveJpeg(
  source: string | VideoThumbnail,
  maxSide: number,
  fileName: string,
): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(source);
  // A picker can report the size before rotation, or none, so the decoded image is measured.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > maxSide) {
      const original = image;
      const size = image.width > image.height ? { width: maxSide } : { height: maxSide };
      image = await context.resize(size).renderAsync();
      original.release();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
    return {
      uri: saved.uri,
      fileName,
      mime: 'image/jpeg',
      width: saved.width,
      height: saved.height,
    };
  } finally {
    image.release();
    context.release();
  }
}
