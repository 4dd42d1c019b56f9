import { useState } from 'react';

import type { Stroke } from '@/services/api/generated';
import type { WhiteboardDraft } from '@/services/docs/WhiteboardDrafts';
import { mergeStrokes } from '@/utils/docs/strokeRules';

export interface StrokeHistory {
  strokes: Stroke[];
  /** The saved strokes from which the unsaved changes started. */
  baseStrokes: Stroke[];
  hasChanges: boolean;
  canRedo: boolean;
  commitStrokes: (strokes: Stroke[]) => void;
  undoChange: () => void;
  redoChange: () => void;
}

interface HistoryState {
  versions: Stroke[][];
  index: number;
}

const noStrokes: Stroke[] = [];

function listAppliedVersions(
  { versions, index }: HistoryState,
  savedStrokes: Stroke[],
): Stroke[][] {
  return index > 0 ? versions.slice(0, index + 1) : [savedStrokes];
}

/**
 * Holds a whiteboard's unsaved changes, of which `initialDraft` is the first. While there are none,
 * it follows `savedStrokes`.
 */
export function useStrokeHistory(
  savedStrokes = noStrokes,
  initialDraft?: WhiteboardDraft,
): StrokeHistory {
  const [{ versions, index }, setHistory] = useState<HistoryState>(
    initialDraft
      ? { versions: [initialDraft.baseStrokes, initialDraft.strokes], index: 1 }
      : { versions: [savedStrokes], index: 0 },
  );
  const appliedVersions = listAppliedVersions({ versions, index }, savedStrokes);
  const strokes = appliedVersions.at(-1) ?? savedStrokes;

  function commitStrokes(newStrokes: Stroke[]): void {
    setHistory((current) => {
      const earlierVersions = listAppliedVersions(current, savedStrokes);
      const latestStrokes = earlierVersions.at(-1) ?? savedStrokes;
      // Gestures that end before the next render all start from this render's `strokes`.
      const version =
        latestStrokes === strokes ? newStrokes : mergeStrokes(strokes, newStrokes, latestStrokes);
      return { versions: [...earlierVersions, version], index: earlierVersions.length };
    });
  }

  return {
    strokes,
    baseStrokes: appliedVersions[0] ?? savedStrokes,
    hasChanges: index > 0,
    canRedo: index < versions.length - 1,
    commitStrokes,
    undoChange: () => setHistory({ versions, index: index - 1 }),
    redoChange: () => setHistory({ versions, index: index + 1 }),
  };
}
