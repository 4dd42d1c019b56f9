import type { ComponentType, Ref } from 'react';

export type PermissionName = 'microphone' | 'camera' | 'photos';

/** A picked or recorded file. Its URI is temporary: import the file or discard it. */
export interface LocalFile {
  uri: string;
  fileName: string;
  mime: string;
  /** Absent if it is not known before the file is imported. */
  sizeBytes?: number;
  width?: number;
  height?: number;
  durationSec?: number;
  waveform?: number[];
  poster?: LocalFile;
}

/** A picked photo that could not be decoded or converted. */
interface UnreadablePhoto {
  fileName: string;
  error: Error;
}

export type PickedFile = LocalFile | UnreadablePhoto;

/** The system may empty `cache` whenever the app is not running. It keeps `documents`. */
export type DirectoryPath = [area: 'documents' | 'cache', ...segments: string[]];

/** Holds each download until it is imported. */
export const partialDownloadsPath: DirectoryPath = ['cache', 'partial-downloads'];

export interface TransferOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface FileSystem {
  /** A missing directory is empty. A `uri` is valid only until the app restarts. */
  listDirectory: (path: DirectoryPath) => { name: string; uri: string }[];
  deleteDirectory: (path: DirectoryPath) => void;
  /** Moves a file of the app, or copies another app's, into `path`. Returns its size in bytes. */
  importFile: (uri: string, path: DirectoryPath, fileName: string) => Promise<number>;
  /** Deletes a temporary file. Another app's file is left as it is. */
  discardFile: (uri: string) => void;
  /** Reads up to `length` bytes, without loading the rest of the file. */
  readChunk: (uri: string, offset: number, length: number) => ArrayBuffer;
  /** Returns the URI of a complete temporary file in `partialDownloadsPath`. */
  downloadFile: (url: string, options: TransferOptions) => Promise<string>;
}

/** Each function returns an empty list if the user cancels. */
export interface Pickers {
  pickFiles: () => Promise<LocalFile[]>;
  pickPhotos: (source: PhotoSource) => Promise<PickedFile[]>;
  pickVideos: () => Promise<LocalFile[]>;
  /** Returns at most one small, square photo. */
  pickAvatar: (source: PhotoSource) => Promise<LocalFile[]>;
}

/** A source has the name of the permission that it needs. */
export type PhotoSource = 'camera' | 'photos';

export interface FileSharing {
  openFile: (file: LocalFile) => Promise<void>;
  shareFile: (file: LocalFile) => Promise<void>;
}

export interface VoiceRecording {
  /** `isRecording` is false after an interruption, such as a call. `level` is from 0 to 100. */
  getStatus: () => { isRecording: boolean; durationMs: number; level: number };
  /** Releases the microphone. Call it once. */
  stop: () => Promise<LocalFile>;
}

export interface PlaybackStatus {
  state: 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

export interface SoundPlayer {
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  setRate: (rate: number) => void;
  /** Stops the sound. No status is reported afterwards. */
  release: () => void;
}

export interface VideoCameraHandle {
  /** Resolves after `stopRecording`, at the duration limit, or when the app leaves the screen. */
  recordVideo: () => Promise<LocalFile>;
  stopRecording: () => void;
}

export interface VideoCameraProps {
  ref: Ref<VideoCameraHandle>;
  facing: 'front' | 'back';
  onReady: () => void;
  onError: () => void;
}

export interface VideoPlaybackProps {
  uri: string;
  onError: () => void;
}

export interface MediaServices {
  /** Asks the user if the system still allows that, and reports whether access is granted. */
  requestPermission: (name: PermissionName) => Promise<boolean>;
  fileSystem: FileSystem;
  /** Drops the decoded images. No `cachePolicy` of the app stores an image on disk. */
  clearImageCache: () => Promise<unknown>;
  pickers: Pickers;
  sharing: FileSharing;
  startVoiceRecording: () => Promise<VoiceRecording>;
  createSoundPlayer: (
    uri: string,
    onStatus: (status: PlaybackStatus) => void,
  ) => Promise<SoundPlayer>;
  /** Fills its parent with the viewfinder. */
  VideoCamera: ComponentType<VideoCameraProps>;
  /** Fills its parent, starts playing and has the system's controls. */
  VideoPlayback: ComponentType<VideoPlaybackProps>;
}
