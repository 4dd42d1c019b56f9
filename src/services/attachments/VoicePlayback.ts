import { createStore } from 'zustand';

import type { MessageReference } from '@/services/cache/Purge';
import type { DeviceServices, Unsubscribe } from '@/services/device/DeviceServices';
import type { PlaybackStatus, SoundPlayer } from '@/services/device/media/MediaServices';

import type { AttachmentReference } from './AttachmentFiles';
import type { Transfers } from './Transfers';

const playbackRates = [1, 1.5, 2];

interface Track {
  attachmentId: string;
  message: MessageReference | null;
  state: 'loading' | 'playing' | 'paused' | 'failed';
  positionSec: number;
}

/** Plays one voice message at a time. The rate carries over from one message to the next. */
export class VoicePlayback {
  readonly store = createStore<{ track?: Track; rate: number }>(() => ({ rate: 1 }));

  private player: SoundPlayer | undefined;
  private unsubscribeFromLifecycle: Unsubscribe | undefined;
  /** Advances with each `stop`, so that a load in flight can tell that it was replaced. */
  private generation = 0;

  constructor(
    private readonly device: Pick<DeviceServices, 'createSoundPlayer' | 'lifecycle'>,
    private readonly transfers: Pick<Transfers, 'fetchFile'>,
  ) {}

  togglePlayback(attachment: AttachmentReference): void {
    const track = this.getTrack(attachment.id);
    switch (track?.state) {
      case 'loading':
        return this.stop();
      case 'playing':
        this.updateTrack({ state: 'paused' });
        return this.player?.pause();
      case 'paused':
        return this.player
          ? this.startPlayer()
          : void this.loadTrack(attachment, track.positionSec);
      default:
        return void this.loadTrack(attachment, 0);
    }
  }

  /** Also starts a message that is not the current one. */
  seekTo(attachment: AttachmentReference, positionSec: number): void {
    const track = this.getTrack(attachment.id);
    if (track && track.state !== 'failed') {
      this.updateTrack({ positionSec });
      this.player?.seekTo(positionSec);
    } else {
      void this.loadTrack(attachment, positionSec);
    }
  }

  cycleRate(): void {
    const rate = playbackRates.find((candidate) => candidate > this.store.getState().rate) ?? 1;
    this.store.setState({ rate });
    this.player?.setRate(rate);
  }

  getMessage(): MessageReference | null {
    return this.store.getState().track?.message ?? null;
  }

  stop(): void {
    this.generation += 1;
    this.releasePlayer();
    this.store.setState({ track: undefined });
  }

  private async loadTrack(attachment: AttachmentReference, positionSec: number): Promise<void> {
    this.stop();
    const { generation } = this;
    const isCurrent = (): boolean => generation === this.generation;
    const { id: attachmentId, message } = attachment;
    this.store.setState({ track: { attachmentId, message, state: 'loading', positionSec } });
    this.unsubscribeFromLifecycle = this.device.lifecycle.subscribe((isForeground) => {
      if (!isForeground) {
        this.suspendTrack();
      }
    });
    try {
      const uri = await this.transfers.fetchFile(attachment);
      // Creating a player changes the audio mode, which would end a recording that started meanwhile.
      if (!isCurrent()) {
        return;
      }
      const player = await this.device.createSoundPlayer(uri, (status) => {
        if (isCurrent()) {
          this.applyStatus(status);
        }
      });
      if (!isCurrent()) {
        return player.release();
      }
      const { rate, track } = this.store.getState();
      this.player = player;
      player.setRate(rate);
      if (track?.positionSec) {
        player.seekTo(track.positionSec);
      }
      this.startPlayer();
    } catch {
      if (isCurrent()) {
        this.failTrack();
      }
    }
  }

  private startPlayer(): void {
    this.updateTrack({ state: 'playing' });
    try {
      this.player?.play();
    } catch {
      // iOS refuses the audio session during a call.
      this.failTrack();
    }
  }

  private applyStatus({ state, positionSec }: PlaybackStatus): void {
    if (state === 'finished') {
      this.stop();
    } else if (state === 'failed') {
      this.failTrack();
    } else {
      this.updateTrack({ state, positionSec });
    }
  }

  /** Pauses without a player, which expo-audio would resume when the app is opened again. */
  private suspendTrack(): void {
    const { track } = this.store.getState();
    this.stop();
    this.store.setState({ track: track && { ...track, state: 'paused' } });
  }

  private failTrack(): void {
    this.releasePlayer();
    this.updateTrack({ state: 'failed', positionSec: 0 });
  }

  private releasePlayer(): void {
    this.unsubscribeFromLifecycle?.();
    this.unsubscribeFromLifecycle = undefined;
    this.player?.release();
    this.player = undefined;
  }

  private getTrack(attachmentId: string): Track | undefined {
    const { track } = this.store.getState();
    return track?.attachmentId === attachmentId ? track : undefined;
  }

  private updateTrack(changes: Partial<Track>): void {
    this.store.setState(({ track }) => ({ track: track && { ...track, ...changes } }));
  }
}
