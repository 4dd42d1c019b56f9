import { createStore } from 'zustand';

import { createTimer, type Timer } from '@/services/device/createTimer';
import type { DeviceServices } from '@/services/device/DeviceServices';
import type { LocalFile, VoiceRecording } from '@/services/device/media/MediaServices';
import { resampleLevels } from '@/utils/attachments/resampleLevels';
import { LIMITS } from '@/utils/text/limits';

/** A shorter touch is a tap, which neither asks for the microphone nor pauses other audio. */
const holdDelayMs = 150;
const minDurationMs = 600;
const sampleIntervalMs = 100;
const waveformLength = 48;

/** Why a session needs the user's attention. */
export type VoiceNotice = 'tooShort' | 'denied' | 'limitReached' | 'interrupted' | 'failed';

interface VoiceState {
  /** `pressed` lasts until the microphone is on. A `stopped` recording waits for Send or Delete. */
  phase: 'idle' | 'pressed' | 'holding' | 'locked' | 'stopped';
  durationMs: number;
  levels: number[];
}

interface VoiceListener {
  onStart: () => void;
  onSend: (file: LocalFile) => void;
  onNotice: (notice: VoiceNotice) => void;
}

type VoiceDevice = Pick<
  DeviceServices,
  'clock' | 'crashReporter' | 'fileSystem' | 'requestPermission' | 'startVoiceRecording'
>;

const idleState: VoiceState = { phase: 'idle', durationMs: 0, levels: [] };

/** The states of the hold-to-record button, from the touch to the finished file. */
export class VoiceSession {
  readonly store = createStore(() => idleState);

  private readonly timer: Timer;
  private recording: VoiceRecording | undefined;
  /** Resolves to undefined if the recorder failed to stop. */
  private stoppedFile: Promise<LocalFile | undefined> | undefined;
  /** Settles when the microphone is free, since a recorder that stops resets the audio mode. */
  private previousOperation: Promise<unknown> = Promise.resolve();
  /** Advances with each reset, so that a start in flight can tell that it was abandoned. */
  private generation = 0;

  constructor(
    private readonly device: VoiceDevice,
    private readonly listener: VoiceListener,
  ) {
    this.timer = createTimer(device.clock);
  }

  /** A screen reader cannot hold the button, so it starts in the `locked` phase. */
  pressButton(phase: 'holding' | 'locked' = 'holding'): void {
    if (this.store.getState().phase === 'idle') {
      const { generation } = this;
      this.store.setState({ phase: 'pressed' });
      this.timer.start(() => {
        this.previousOperation = this.previousOperation.then(() =>
          this.startRecording(phase, () => generation === this.generation),
        );
      }, holdDelayMs);
    }
  }

  releaseButton(): void {
    const { phase } = this.store.getState();
    if (phase === 'pressed' || phase === 'holding') {
      this.sendRecording();
    }
  }

  /** Also handles a touch that the system canceled, which must not lose the recording. */
  lockRecording(): void {
    const { phase } = this.store.getState();
    if (phase === 'holding') {
      this.store.setState({ phase: 'locked' });
    } else if (phase === 'pressed') {
      this.cancelRecording();
    }
  }

  /** Turns the microphone off and keeps what was recorded. */
  stopRecording(notice: 'limitReached' | 'interrupted'): void {
    if (this.recording) {
      this.stopRecorder();
      this.store.setState({ phase: 'stopped' });
      this.listener.onNotice(notice);
    }
  }

  sendRecording(): void {
    const { phase, durationMs, levels } = this.store.getState();
    if (phase === 'idle') {
      return;
    }
    if (durationMs < minDurationMs) {
      this.cancelRecording();
      this.listener.onNotice('tooShort');
      return;
    }
    const durationSec = Math.round(durationMs / 1000);
    const waveform = resampleLevels(levels, waveformLength);
    this.endSession((file) => this.listener.onSend({ ...file, durationSec, waveform }));
  }

  cancelRecording(): void {
    this.endSession(({ uri }) => this.device.fileSystem.discardFile(uri));
  }

  private async startRecording(
    phase: VoiceState['phase'],
    isCurrent: () => boolean,
  ): Promise<void> {
    const { device, listener } = this;
    try {
      if (!(await device.requestPermission('microphone'))) {
        this.cancelRecording();
        return listener.onNotice('denied');
      }
      if (!isCurrent()) {
        return;
      }
      listener.onStart();
      const recording = await device.startVoiceRecording();
      if (!isCurrent()) {
        return device.fileSystem.discardFile((await recording.stop()).uri);
      }
      this.recording = recording;
      this.store.setState({ phase });
      this.scheduleSample(recording);
    } catch (error) {
      this.cancelRecording();
      this.reportFailure(error);
    }
  }

  private scheduleSample(recording: VoiceRecording): void {
    this.timer.start(() => {
      const { isRecording, durationMs, level } = recording.getStatus();
      if (!isRecording) {
        return this.stopRecording('interrupted');
      }
      this.store.setState(({ levels }) => ({ durationMs, levels: [...levels, level] }));
      return durationMs >= LIMITS.maxVoiceDurationSec * 1000
        ? this.stopRecording('limitReached')
        : this.scheduleSample(recording);
    }, sampleIntervalMs);
  }

  private stopRecorder(): void {
    this.timer.cancel();
    if (this.recording) {
      this.stoppedFile = this.recording.stop().catch((error) => void this.reportFailure(error));
      this.previousOperation = this.stoppedFile;
      this.recording = undefined;
    }
  }

  private endSession(handleFile: (file: LocalFile) => void): void {
    this.stopRecorder();
    this.stoppedFile
      ?.then((file) => file && handleFile(file))
      .catch(this.device.crashReporter.recordError);
    this.stoppedFile = undefined;
    this.generation += 1;
    this.store.setState(idleState);
  }

  private reportFailure(error: unknown): void {
    this.device.crashReporter.recordError(error as Error);
    this.listener.onNotice('failed');
  }
}
