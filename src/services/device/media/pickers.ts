import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

import { splitFileName } from '@/utils/attachments/fileNames';

import { describeVideo } from './describeVideo';
import { fileSystem } from './fileSystem';
import type { LocalFile, PhotoSource, PickedFile, Pickers } from './MediaServices';
import { saveJpeg } from './saveJpeg';

const maxPhotoCount = 10;
const maxPhotoSide = 2048;
const maxAvatarSide = 512;

async function launchPicker(
  source: PhotoSource,
  options: ImagePickerOptions,
): Promise<ImagePickerAsset[]> {
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return (await launch(options)).assets ?? [];
}

function getPhotoName({ fileName }: ImagePickerAsset): string {
  return fileName ?? 'Photo';
}

async function convertPhoto(asset: ImagePickerAsset, maxSide: number): Promise<LocalFile> {
  try {
    return await saveJpeg(asset.uri, maxSide, `${splitFileName(getPhotoName(asset)).stem}.jpg`);
  } finally {
    fileSystem.discardFile(asset.uri);
  }
}

export const pickers: Pickers = {
  pickFiles: async () => {
    // The picker's own copy runs on Android's main thread, and before the size can be checked.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      fileName: name,
      mime: mimeType || 'application/octet-stream',
      sizeBytes: size ?? undefined,
    }));
  },

  pickPhotos: async (source) => {
    const assets = await launchPicker(source, {
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxPhotoCount,
    });
    const photos: PickedFile[] = [];
    // One photo at a time, because a decoded one takes tens of megabytes.
    for (const asset of assets) {
      const conversion = convertPhoto(asset, maxPhotoSide);
      photos.push(
        await conversion.catch((error: Error) => ({ fileName: getPhotoName(asset), error })),
      );
    }
    return photos;
  },

  pickVideos: async () => {
    const [asset] = await launchPicker('photos', {
      mediaTypes: ['videos'],
      shouldDownloadFromNetwork: true,
    });
    return asset ? [{ ...(await describeVideo(asset.uri)), sizeBytes: asset.fileSize }] : [];
  },

  pickAvatar: async (source) => {
    const [asset] = await launchPicker(source, { allowsEditing: true, aspect: [1, 1] });
    return asset ? [await convertPhoto(asset, maxAvatarSide)] : [];
  },
};
