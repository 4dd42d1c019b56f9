import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import type { LocalFile } from './MediaServices';
import { saveJpeg } from './saveJpeg';

const maxPosterSide = 720;

function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') {
        resolve();
      } else if (status === 'error') {
        reject(new Error(`the video did not load: ${error?.message}`));
      }
    });
  });
}

async function savePoster(player: VideoPlayer): Promise<LocalFile | undefined> {
  try {
    const [thumbnail] = await player.generateThumbnailsAsync([0]);
    return thumbnail && (await saveJpeg(thumbnail, maxPosterSide, 'Poster.jpg'));
  } catch {
    // A video can be sent without a poster, and a rejection would lose a new recording.
    return undefined;
  }
}

/** Reads a local video's duration and saves its first frame as a poster. */
export async function describeVideo(uri: string): Promise<LocalFile> {
  const player = createVideoPlayer(null);
  try {
    // On iOS, `replaceAsync` resolves before the player has the asset that thumbnails need.
    await Promise.all([waitUntilReady(player), player.replaceAsync(uri)]);
    const poster = await savePoster(player);
    const format = /\.mov$/i.test(uri)
      ? { fileName: 'Video.mov', mime: 'video/quicktime' }
      : { fileName: 'Video.mp4', mime: 'video/mp4' };
    // The poster is upright. A track reports its size before rotation.
    const { width, height } = poster ?? {};
    return { uri, ...format, width, height, poster, durationSec: Math.round(player.duration) };
  } finally {
    player.release();
  }
}
