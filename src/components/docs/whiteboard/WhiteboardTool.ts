import type { Stroke } from '@/services/api/generated';

/** The eraser keeps the pen's settings for when the pen is picked again. */
export interface WhiteboardTool extends Pick<Stroke, 'color' | 'width'> {
  isEraser: boolean;
}

/** In board units. */
export const penWidths = { thin: 5, medium: 10, thick: 24 };

export const defaultTool: WhiteboardTool = {
  color: 'ink',
  width: penWidths.medium,
  isEraser: false,
};
