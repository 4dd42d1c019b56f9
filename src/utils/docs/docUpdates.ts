import type { Cells, DocContent, DocUpdate } from '@/services/api/generated';
import { splitIntoBatches } from '@/utils/splitIntoBatches';

/** This many cells stay within the server's body limit even if JSON escapes every character. */
export const maxCellsPerRequest = 300;

/** Applies `update` as the server does, to a doc or to an earlier update. Cleared cells stay, empty. */
export function applyDocUpdate<Target extends DocUpdate>(
  target: Target,
  { title, content }: DocUpdate,
): Target {
  return {
    ...target,
    title: title ?? target.title,
    content: content?.cells
      ? { cells: { ...target.content?.cells, ...content.cells } }
      : (content ?? target.content),
  };
}

/** Splits `cells` into parts that each fit one request. */
export function splitCells(cells: Cells): Cells[] {
  const batches = splitIntoBatches(Object.entries(cells), maxCellsPerRequest);
  return batches.map((entries) => Object.fromEntries(entries));
}

export function isBlankContent({ strokes = [], cells = {} }: DocContent = {}): boolean {
  return strokes.length === 0 && !Object.values(cells).some(Boolean);
}
