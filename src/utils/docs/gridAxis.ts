/** The rows or the columns of a grid whose cells have one size. */
export interface GridAxis {
  cellSizeDp: number;
  cellCount: number;
  /** How many cells are rendered beyond each edge of the viewport. */
  overscanCount: number;
}

interface Viewport {
  offsetDp: number;
  sizeDp: number;
}

export interface IndexRange {
  firstIndex: number;
  count: number;
}

export function getRenderedRange(axis: GridAxis, { offsetDp, sizeDp }: Viewport): IndexRange {
  const { cellSizeDp, cellCount, overscanCount } = axis;
  const count = Math.min(Math.ceil(sizeDp / cellSizeDp) + 1 + 2 * overscanCount, cellCount);
  const firstIndex = Math.floor(offsetDp / cellSizeDp) - overscanCount;
  return { firstIndex: Math.max(0, Math.min(firstIndex, cellCount - count)), count };
}

/** Returns the scroll offset nearest to the current one at which the cell at `index` is in view. */
export function getOffsetForIndex(axis: GridAxis, viewport: Viewport, index: number): number {
  const startDp = index * axis.cellSizeDp;
  const minOffsetDp = startDp + axis.cellSizeDp - viewport.sizeDp;
  return Math.min(startDp, Math.max(viewport.offsetDp, minOffsetDp));
}
