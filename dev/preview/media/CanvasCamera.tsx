import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { LocalFile, VideoCameraProps } from '@/services/device/media/MediaServices';
import { LIMITS } from '@/utils/text/limits';

import type { Bytes } from '../../fakes/createFakeFileSystem';
import { browserFileSystem } from './browserFileSystem';
import { saveFrame } from './saveFrame';

const width = 360;
const height = 560;
const frameIntervalMs = 100;
const mime = 'video/mp4';

function drawScene(context: CanvasRenderingContext2D, hue: number): void {
  const sky = context.createLinearGradient(0, 0, 0, height);
  sky.addColorStop(0, `hsl(${hue} 60% 55%)`);
  sky.addColorStop(0.7, 'hsl(30 100% 80%)');
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);
  const circles = [
    { x: 180 + 70 * Math.sin(Date.now() / 1500), y: 250, radius: 44, color: 'hsl(45 100% 90%)' },
    { x: 320, y: 660, radius: 310, color: `hsl(${hue} 35% 42%)` },
    { x: 30, y: 740, radius: 340, color: `hsl(${hue} 40% 26%)` },
  ];
  for (const { x, y, radius, color } of circles) {
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fillStyle = color;
    context.fill();
  }
}

/** A browser streams its recording, so its movie header lacks the duration that a phone writes. */
function writeMovieDuration(content: Bytes, durationSec: number): void {
  const versionOffset =
    new TextDecoder('latin1').decode(content.subarray(0, 1024)).indexOf('mvhd') + 4;
  const header = new DataView(content.buffer, versionOffset);
  const offsets =
    header.getUint8(0) === 1 ? { timescale: 20, duration: 28 } : { timescale: 12, duration: 16 };
  header.setUint32(offsets.duration, durationSec * header.getUint32(offsets.timescale));
}

async function recordCanvas(
  canvas: HTMLCanvasElement,
  recorder: MediaRecorder,
): Promise<LocalFile> {
  const startedAt = Date.now();
  const limitTimer = setTimeout(() => recorder.stop(), LIMITS.maxVideoDurationSec * 1000);
  const { data } = await new Promise<BlobEvent>((resolve) => {
    recorder.addEventListener('dataavailable', resolve);
    recorder.start();
  });
  clearTimeout(limitTimer);
  const durationSec = Math.min(
    LIMITS.maxVideoDurationSec,
    Math.round((Date.now() - startedAt) / 1000),
  );
  const content = new Uint8Array(await data.arrayBuffer());
  writeMovieDuration(content, durationSec);
  const uri = browserFileSystem.createTemporaryFile(content, mime);
  const poster = await saveFrame(canvas, height);
  return { uri, fileName: 'Video.mp4', mime, width, height, durationSec, poster };
}

/** Films a drawn scene, so that the preview needs no camera. */
export function CanvasCamera({ ref, facing, onReady }: VideoCameraProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);

  useEffect(() => onReady(), [onReady]);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d', { alpha: false, willReadFrequently: true });
    const hue = facing === 'back' ? 215 : 290;
    const timer = setInterval(() => context && drawScene(context, hue), frameIntervalMs);
    return () => clearInterval(timer);
  }, [facing]);

  useImperativeHandle(ref, () => ({
    recordVideo: async () => {
      if (!canvasRef.current) {
        throw new Error('the canvas is not mounted');
      }
      recorderRef.current = new MediaRecorder(canvasRef.current.captureStream(), {
        mimeType: mime,
      });
      return recordCanvas(canvasRef.current, recorderRef.current);
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <canvas
      ref={canvasRef}
      width={width}
      height={height}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
