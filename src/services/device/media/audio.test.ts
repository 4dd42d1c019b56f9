import * as Audio from 'expo-audio';
import { Platform } from 'react-native';

import { createSoundPlayer } from './createSoundPlayer';
import { requestPermission } from './requestPermission';
import { startVoiceRecording } from './startVoiceRecording';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4' },
    },
  },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

function createSpies(...names) {
  return Object.fromEntries(names.map((name) => [name, jest.fn()]));
}

function mockRecorder() {
  const recorder = {
    uri: 'file:///a.m4a',
    ...createSpies('prepareToRecordAsync', 'record', 'stop', 'release', 'getStatus'),
  };
  Audio.AudioModule.AudioRecorder.mockImplementation(() => recorder);
  return recorder;
}

function mockPlayer() {
  const player = createSpies('addListener', 'pause', 'remove', 'release');
  player.addListener.mockReturnValue({ remove: jest.fn() });
  Audio.createAudioPlayer.mockReturnValue(player);
  return player;
}

function listRecordingModes() {
  return Audio.setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording);
}

describe('startVoiceRecording', () => {
  it.each([
    ['ios', 'aac '],
    ['android', 'mpeg4'],
  ])('passes the format of %s at the top level', async (platform, outputFormat) => {
    jest.replaceProperty(Platform, 'OS', platform);
    mockRecorder();

    await startVoiceRecording();

    expect(Audio.AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
      outputFormat,
      isMeteringEnabled: true,
    });
  });

  it('returns the file and the playback mode even if the session stays active', async () => {
    mockRecorder();
    Audio.setIsAudioActiveAsync.mockRejectedValue(new Error('session is busy'));

    const file = await (await startVoiceRecording()).stop();

    expect(file).toEqual({
      uri: 'file:///a.m4a',
      fileName: 'Voice message.m4a',
      mime: 'audio/mp4',
    });
    expect(listRecordingModes()).toEqual([true, false]);
  });

  it('releases a recorder that fails to start', async () => {
    const recorder = mockRecorder();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('microphone is busy'));

    await expect(startVoiceRecording()).rejects.toThrow('microphone is busy');

    expect(recorder.release).toHaveBeenCalledTimes(1);
    expect(listRecordingModes()).toEqual([true, false]);
  });

  it.each([
    [-160, 0],
    [undefined, 0],
    [-25, 50],
    [3, 100],
  ])('converts metering=%s to level=%i', async (metering, expected) => {
    mockRecorder().getStatus.mockReturnValue({ metering });

    expect((await startVoiceRecording()).getStatus().level).toBe(expected);
  });
});

describe('createSoundPlayer', () => {
  it.each([
    [{ playing: true }, 'playing'],
    [{ playing: false }, 'paused'],
    [{ didJustFinish: true }, 'finished'],
    [{ error: 'unsupported format' }, 'failed'],
  ])('reports %j as %s', async (status, state) => {
    const player = mockPlayer();
    const onStatus = jest.fn();
    await createSoundPlayer('file:///a.m4a', onStatus);

    player.addListener.mock.lastCall[1]({ ...status, currentTime: 2 });

    expect(onStatus).toHaveBeenCalledWith({ state, positionSec: 2 });
  });

  it.each([
    ['ios', 0],
    ['android', 1],
  ])('on %s pauses %i times before a release', async (platform, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const player = mockPlayer();

    (await createSoundPlayer('file:///a.m4a', jest.fn())).release();

    expect(player.pause).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('requestPermission', () => {
  it('does not request a granted permission', async () => {
    Audio.getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await requestPermission('microphone')).toBe(true);
    expect(Audio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([true, false])('returns granted=%s from the request', async (granted) => {
    Audio.getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    Audio.requestRecordingPermissionsAsync.mockResolvedValue({ granted });

    expect(await requestPermission('microphone')).toBe(granted);
  });
});
