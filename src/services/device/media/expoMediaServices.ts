import { Image } from 'expo-image';

import { createSoundPlayer } from './createSoundPlayer';
import { fileSystem } from './fileSystem';
import type { MediaServices } from './MediaServices';
import { pickers } from './pickers';
import { requestPermission } from './requestPermission';
import { sharing } from './sharing';
import { startVoiceRecording } from './startVoiceRecording';
import { VideoCamera } from './VideoCamera';
import { VideoPlayback } from './VideoPlayback';

export const expoMediaServices: MediaServices = {
  requestPermission,
  fileSystem,
  clearImageCache: () => Image.clearMemoryCache(),
  pickers,
  sharing,
  startVoiceRecording,
  createSoundPlayer,
  VideoCamera,
  VideoPlayback,
};
