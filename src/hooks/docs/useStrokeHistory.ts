import { useState } from 'react';

import type { Stroke } from '@/services/api/generated';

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

const noStrokes: Stroke[] = [];

/** Holds a whiteboard's unsaved changes. While there are none, it follows `savedStrokes`. */
export function useStrokeHistory(savedStrokes = noStrokes): StrokeHistory {
  const [{ versions, index }, setHistory] = useState({ versions: [savedStrokes], index: 0 });
  const hasChanges = index > 0;
  const appliedVersions = hasChanges ? versions.slice(0, index + 1) : [savedStrokes];
  return {
    strokes: appliedVersions.at(-1) ?? savedStrokes,
    baseStrokes: appliedVersions[0] ?? savedStrokes,
    hasChanges,
    canRedo: index < versions.length - 1,
    commitStrokes: (strokes) =>
      setHistory({ versions: [...appliedVersions, strokes], index: index + 1 }),
    undoChange: () => setHistory({ versions, index: index - 1 }),
    redoChange: () => setHistory({ versions, index: index + 1 }),
  };
}
