import { createFakeLifecycle } from '../../../dev/fakes/createFakeLifecycle';
import { createDeferred, flushPromises } from '../../../test/support/promises';
import { VoicePlayback } from './VoicePlayback';

const first = { id: 'first' };
const second = { id: 'second' };

function createPlayback() {
  const players = [];
  const fetchFile = jest.fn(async ({ id }) => `file:///${id}`);

  async function createSoundPlayer(uri, reportStatus) {
    const [play, pause, seekTo, setRate, release] = Array.from({ length: 5 }, () => jest.fn());
    players.push({ uri, reportStatus, play, pause, seekTo, setRate, release });
    return players.at(-1);
  }

  const lifecycle = createFakeLifecycle();
  const playback = new VoicePlayback({ createSoundPlayer, lifecycle }, { fetchFile });

  async function togglePlayback(attachment) {
    playback.togglePlayback(attachment);
    await flushPromises();
  }

  return {
    playback,
    players,
    lifecycle,
    fetchFile,
    togglePlayback,
    getTrack: () => playback.store.getState().track,
  };
}

it('releases the first message when a second one starts', async () => {
  const { players, togglePlayback, getTrack } = createPlayback();
  await togglePlayback(first);

  await togglePlayback(second);

  expect(players[0].release).toHaveBeenCalledTimes(1);
  expect(getTrack()).toEqual({ attachmentId: 'second', state: 'playing', positionSec: 0 });
});

it('never plays a message that was replaced during its download', async () => {
  const { players, fetchFile, togglePlayback } = createPlayback();
  const download = createDeferred();
  fetchFile.mockReturnValueOnce(download.promise);
  await togglePlayback(first);
  await togglePlayback(second);

  download.resolve('file:///first');
  await flushPromises();

  expect(players.map(({ uri }) => uri)).toEqual(['file:///second']);
});

it('starts a message at the sought position', async () => {
  const { playback, players } = createPlayback();

  playback.seekTo(first, 7);
  await flushPromises();

  expect(players[0].seekTo).toHaveBeenCalledWith(7);
});

it('starts a message at the selected rate', async () => {
  const { playback, players, togglePlayback } = createPlayback();
  playback.cycleRate();

  await togglePlayback(first);

  expect(players[0].setRate).toHaveBeenCalledWith(1.5);
});

describe('after a visit to another app', () => {
  async function interruptPlayback() {
    const context = createPlayback();
    await context.togglePlayback(first);
    context.players[0].reportStatus({ state: 'playing', positionSec: 3 });
    context.lifecycle.setForeground(false);
    context.lifecycle.setForeground(true);
    return context;
  }

  it('is paused, without a player that could resume', async () => {
    const { players, getTrack } = await interruptPlayback();

    expect(players[0].release).toHaveBeenCalledTimes(1);
    expect(getTrack()).toEqual({ attachmentId: 'first', state: 'paused', positionSec: 3 });
  });

  it('continues at its position on request', async () => {
    const { players, togglePlayback } = await interruptPlayback();

    await togglePlayback(first);

    expect(players[1].seekTo).toHaveBeenCalledWith(3);
    expect(players[1].play).toHaveBeenCalledTimes(1);
  });
});

it('resumes after a pause by the system', async () => {
  const { players, togglePlayback } = createPlayback();
  await togglePlayback(first);
  players[0].reportStatus({ state: 'paused', positionSec: 3 });

  await togglePlayback(first);

  expect(players[0].play).toHaveBeenCalledTimes(2);
});

it('has no track after the end', async () => {
  const { players, togglePlayback, getTrack } = createPlayback();
  await togglePlayback(first);

  players[0].reportStatus({ state: 'finished', positionSec: 9 });

  expect(getTrack()).toBeUndefined();
});

it('reports a failed download', async () => {
  const { fetchFile, togglePlayback, getTrack } = createPlayback();
  fetchFile.mockRejectedValueOnce(new Error('offline'));

  await togglePlayback(first);

  expect(getTrack().state).toBe('failed');
});

it('repeats a failed download on the next tap', async () => {
  const { fetchFile, togglePlayback, getTrack } = createPlayback();
  fetchFile.mockRejectedValueOnce(new Error('offline'));
  await togglePlayback(first);

  await togglePlayback(first);

  expect(getTrack().state).toBe('playing');
});
