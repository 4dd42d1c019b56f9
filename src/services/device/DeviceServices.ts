import type { ComponentType } from 'react';

import type { MediaServices } from './media/MediaServices';

export type Unsubscribe = () => void;

export type AppearanceName = 'system' | 'light' | 'dark';

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export interface Connectivity {
  /** Calls `listener` with the current state once it is known, then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface Localization {
  /** Returns the IANA name of the device's timezone. */
  getTimezone: () => string;
  uses24HourClock: () => boolean;
}

export interface ScreenReader {
  isEnabled: () => boolean;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getNow: () => number;
  /** Runs `callback` once after `delayMs`. The result cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => Unsubscribe;
}

/** The part of a Socket.IO client that the app uses. */
export interface RealtimeSocket {
  connect: () => void;
  disconnect: () => void;
  on: <Payload>(eventName: string, listener: (payload: Payload) => void) => void;
  emit: (eventName: string, payload: unknown) => void;
}

export interface CrashReporter {
  recordError: (error: Error) => void;
}

export interface Clipboard {
  getText: () => Promise<string>;
  setText: (text: string) => Promise<void>;
}

export interface Links {
  /** Returns the URL that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
}

export interface DateTimePickerProps {
  value: Date;
  minimumDate: Date;
  /** The IANA timezone in which the picker shows `value` and interprets the selection. */
  timezone: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the device. The entry point passes it to `<App>`. */
export interface DeviceServices extends MediaServices {
  apiUrl: string;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  localization: Localization;
  screenReader: ScreenReader;
  clock: Clock;
  /** Returns a random version 4 UUID. */
  createUuid: () => string;
  /** Returns a socket that is not connected yet and authenticates with `sessionToken`. */
  createSocket: (url: string, sessionToken: string) => RealtimeSocket;
  crashReporter: CrashReporter;
  clipboard: Clipboard;
  links: Links;
  playHaptic: () => void;
  /** Sets the color scheme of the native views, such as pickers and text menus. */
  setAppearance: (appearance: AppearanceName) => void;
  /** Opens when mounted, and ends with one call of `onConfirm` or `onCancel`. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
