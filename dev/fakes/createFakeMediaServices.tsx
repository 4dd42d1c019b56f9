import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Clock } from '@/services/device/DeviceServices';
import type {
  LocalFile,
  MediaServices,
  PermissionName,
  PlaybackStatus,
  SoundPlayer,
  VideoCameraProps,
} from '@/services/device/media/MediaServices';

import { createFakeFileSystem, type FakeFileSystem } from './createFakeFileSystem';
import { startFakeVoiceRecording } from './startFakeVoiceRecording';

export interface FakeMediaServices extends MediaServices {
  fileSystem: FakeFileSystem;
  deniedPermissions: Set<PermissionName>;
  /** The next picker returns and removes all of these, and the next video recording the first. */
  nextSelection: LocalFile[];
  /** The files that the app has opened or shared, oldest first. */
  exportedFiles: LocalFile[];
}

function createFakeSoundPlayer(onStatus: (status: PlaybackStatus) => void): SoundPlayer {
  let status: PlaybackStatus = { state: 'paused', positionSec: 0 };

  function updateStatus(changes: Partial<PlaybackStatus>): void {
    status = { ...status, ...changes };
    onStatus(status);
  }

  return {
    play: () => updateStatus({ state: 'playing' }),
    pause: () => updateStatus({ state: 'paused' }),
    seekTo: (positionSec) => updateStatus({ positionSec }),
    setRate: () => undefined,
    release: () => undefined,
  };
}

export function createFakeMediaServices(clock: Clock): FakeMediaServices {
  const fileSystem = createFakeFileSystem();
  const deniedPermissions = new Set<PermissionName>();
  const nextSelection: LocalFile[] = [];
  const exportedFiles: LocalFile[] = [];

  async function takeSelection(): Promise<LocalFile[]> {
    return nextSelection.splice(0);
  }

  async function exportFile(file: LocalFile): Promise<void> {
    exportedFiles.push(file);
  }

  function FakeVideoCamera({ ref, facing, onReady }: VideoCameraProps): ReactElement {
    const stopRef = useRef<() => void>(null);
    useEffect(() => onReady(), [onReady]);
    useImperativeHandle(ref, () => ({
      recordVideo: async () => {
        await new Promise<void>((resolve) => {
          stopRef.current = resolve;
        });
        return nextSelection.shift() ?? Promise.reject(new Error('nextSelection is empty'));
      },
      stopRecording: () => stopRef.current?.(),
    }));
    return <View accessible aria-label={`Camera facing ${facing}`} />;
  }

  return {
    fileSystem,
    deniedPermissions,
    nextSelection,
    exportedFiles,
    requestPermission: async (name) => !deniedPermissions.has(name),
    clearImageCache: async () => undefined,
    pickers: {
      pickFiles: takeSelection,
      pickPhotos: takeSelection,
      pickVideos: takeSelection,
      pickAvatar: takeSelection,
    },
    sharing: { openFile: exportFile, shareFile: exportFile },
    startVoiceRecording: async () => startFakeVoiceRecording(clock, fileSystem),
    createSoundPlayer: async (_, onStatus) => createFakeSoundPlayer(onStatus),
    VideoCamera: FakeVideoCamera,
    VideoPlayback: ({ uri }) => (
      <View accessible aria-label="Video player" accessibilityHint={uri} />
    ),
  };
}
