export interface Size {
  width: number;
  height: number;
}

const defaultAspectRatio = 4 / 3;
const minAspectRatio = 9 / 16;
const maxAspectRatio = 2.5;
const maxHeightRatio = 1.2;

/** Returns the largest size of `aspectRatio` that fits in `bounds`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width: Math.round(width), height: Math.round(width / aspectRatio) };
}

/** The size of a photo or poster in a bubble. Only a panorama or a very tall image is cropped. */
export function getThumbnailSize({ width, height }: Partial<Size>, maxWidth: number): Size {
  const aspectRatio = width && height ? width / height : defaultAspectRatio;
  return fitSize(Math.min(maxAspectRatio, Math.max(minAspectRatio, aspectRatio)), {
    width: maxWidth,
    height: maxWidth * maxHeightRatio,
  });
}

/** Limits the offset of centered content along one axis, so that no edge enters the viewport. */
export function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}
