import type { Cells, DocContent, DocUpdate } from '@/services/api/generated';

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
  const entries = Object.entries(cells);
  const parts: Cells[] = [];
  for (let index = 0; index < entries.length; index += maxCellsPerRequest) {
    parts.push(Object.fromEntries(entries.slice(index, index + maxCellsPerRequest)));
  }
  return parts;
}

export function isBlankContent({ strokes = [], cells = {} }: DocContent = {}): boolean {
  return strokes.length === 0 && !Object.values(cells).some(Boolean);
}
