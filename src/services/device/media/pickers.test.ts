import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';

import { fileSystem } from './fileSystem';
import { pickers } from './pickers';

jest.mock('./fileSystem', () => ({ fileSystem: { discardFile: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async () => ({ ...size, uri: 'file:///saved.jpg' }),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

function mockVideo(status) {
  const player = {
    duration: 4.6,
    addListener: jest.fn(),
    replaceAsync: async () =>
      player.addListener.mock.lastCall[1]({ status, error: { message: 'corrupt' } }),
    generateThumbnailsAsync: async () => [{}],
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.MOV', fileSize: 9 }] });
  return player;
}

it('returns nothing when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickFiles()).toEqual([]);
});

it('accepts a document without a type or a size', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'content://drive/1', name: 'Notes', mimeType: null, size: null }],
  });

  expect(await pickers.pickFiles()).toEqual([
    { uri: 'content://drive/1', fileName: 'Notes', mime: 'application/octet-stream' },
  ]);
});

it('converts a photo to JPEG', async () => {
  mockImage({ width: 800, height: 600 });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.heic', fileName: 'IMG_1.HEIC' }],
  });

  expect(await pickers.pickPhotos('photos')).toEqual([
    {
      uri: 'file:///saved.jpg',
      fileName: 'IMG_1.jpg',
      mime: 'image/jpeg',
      width: 800,
      height: 600,
    },
  ]);
});

it('deletes the picked copy of a converted photo', async () => {
  mockImage({ width: 800, height: 600 });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///copy.heic' }] });

  await pickers.pickPhotos('photos');

  expect(fileSystem.discardFile).toHaveBeenCalledWith('file:///copy.heic');
});

it('converts the other photos when one cannot be decoded', async () => {
  const error = new Error('the image did not load');
  jest.spyOn(mockImage({ width: 800, height: 600 }), 'renderAsync').mockRejectedValueOnce(error);
  launchImageLibraryAsync.mockResolvedValue({
    assets: ['a.heic', 'b.heic'].map((fileName) => ({ uri: `file:///${fileName}`, fileName })),
  });

  expect(await pickers.pickPhotos('photos')).toMatchObject([
    { fileName: 'a.heic', error },
    { fileName: 'b.jpg', uri: 'file:///saved.jpg' },
  ]);
});

it('limits the longer side of a large photo', async () => {
  const context = mockImage({ width: 3000, height: 4000 });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });

  await pickers.pickPhotos('photos');

  expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
});

it('gives a video its duration, its poster and the size of that poster', async () => {
  mockImage({ width: 405, height: 720 });
  mockVideo('readyToPlay');

  expect(await pickers.pickVideos()).toMatchObject([
    {
      mime: 'video/quicktime',
      durationSec: 5,
      width: 405,
      height: 720,
      poster: { uri: 'file:///saved.jpg' },
    },
  ]);
});

it('keeps a video whose first frame cannot be decoded', async () => {
  mockVideo('readyToPlay').generateThumbnailsAsync = () => Promise.reject(new Error('no frame'));

  expect(await pickers.pickVideos()).toMatchObject([
    { uri: 'file:///a.MOV', durationSec: 5, poster: undefined },
  ]);
});

it('rejects an unreadable video and releases its player', async () => {
  const player = mockVideo('error');

  await expect(pickers.pickVideos()).rejects.toThrow('the video did not load: corrupt');

  expect(player.release).toHaveBeenCalledTimes(1);
});
