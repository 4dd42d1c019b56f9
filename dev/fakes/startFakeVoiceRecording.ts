import type { Clock } from '@/services/device/DeviceServices';
import type { VoiceRecording } from '@/services/device/media/MediaServices';

import type { Bytes, FakeFileSystem } from './createFakeFileSystem';

const sampleRate = 8000;
const toneFrequency = 220;
const headerBytes = 44;

function getLevel(timeSec: number): number {
  return Math.round(15 + 80 * Math.abs(Math.sin(timeSec * 7) * Math.sin(timeSec * 1.9 + 1)));
}

/** Returns a tone that follows `getLevel`, as 8-bit mono PCM. */
function synthesizeWav(durationMs: number): Bytes {
  const sampleCount = Math.round((durationMs / 1000) * sampleRate);
  const content = Uint8Array.from({ length: headerBytes + sampleCount }, (_, index) => {
    const timeSec = index / sampleRate;
    return 128 + getLevel(timeSec) * Math.sin(2 * Math.PI * toneFrequency * timeSec);
  });
  const format = [16, 0x0001_0001, sampleRate, sampleRate, 0x0008_0001];
  const fields = ['RIFF', content.length - 8, 'WAVE', 'fmt ', ...format, 'data', sampleCount];
  fields.forEach((field, index) =>
    typeof field === 'string'
      ? content.set(new TextEncoder().encode(field), 4 * index)
      : new DataView(content.buffer).setUint32(4 * index, field, true),
  );
  return content;
}

/** Records a synthetic tone for as long as `clock` advances. */
export function startFakeVoiceRecording(clock: Clock, fileSystem: FakeFileSystem): VoiceRecording {
  const startedAt = clock.getNow();
  return {
    getStatus: () => {
      const durationMs = clock.getNow() - startedAt;
      return { isRecording: true, durationMs, level: getLevel(durationMs / 1000) };
    },
    stop: async () => {
      const mime = 'audio/wav';
      const uri = fileSystem.createTemporaryFile(synthesizeWav(clock.getNow() - startedAt), mime);
      return { uri, fileName: 'Voice message.wav', mime };
    },
  };
}
