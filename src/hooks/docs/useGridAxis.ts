import { useEffect, useRef, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useScrollOffset,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { isCellEdit, selectLastCellToShow, type SheetStore } from '@/services/docs/sheetStore';
import { listIndexes, type CellPosition } from '@/utils/docs/cells';
import { getOffsetForIndex, getRenderedRange, type GridAxis } from '@/utils/docs/gridAxis';

interface GridAxisState {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** The scroll offset on the UI thread, which the headers follow. */
  scrollOffset: SharedValue<number>;
  /** The rows or columns to render. */
  indexes: number[];
  setOffset: (offsetDp: number) => void;
  setSize: (sizeDp: number) => void;
  /** Lets the selected cell stay out of view until the next selection or edit. */
  releaseSelection: () => void;
}

/** Virtualizes one scroll direction of a sheet, and keeps the selected cell in view along it. */
export function useGridAxis(
  store: SheetStore,
  indexName: keyof CellPosition,
  axis: GridAxis,
): GridAxisState {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const offsetRef = useRef(0);
  const isFollowingSelectionRef = useRef(false);
  const [sizeDp, setSizeDp] = useState(0);
  const [range, setRange] = useState(() => getRenderedRange(axis, { offsetDp: 0, sizeDp }));

  function updateRange(viewportSizeDp: number): void {
    const next = getRenderedRange(axis, { offsetDp: offsetRef.current, sizeDp: viewportSizeDp });
    setRange((current) => (shallow(current, next) ? current : next));
  }

  // This runs again when the keyboard resizes the viewport.
  useEffect(() => {
    function scrollToSelection(): void {
      const viewport = { offsetDp: offsetRef.current, sizeDp };
      const state = store.getState();
      const endOffsetDp = getOffsetForIndex(axis, viewport, selectLastCellToShow(state)[indexName]);
      const offsetDp = getOffsetForIndex(
        axis,
        { offsetDp: endOffsetDp, sizeDp },
        state.selection[indexName],
      );
      if (isFollowingSelectionRef.current && offsetDp !== viewport.offsetDp) {
        const position = indexName === 'rowIndex' ? { y: offsetDp } : { x: offsetDp };
        scrollRef.current?.scrollTo({ ...position, animated: false });
      }
    }

    scrollToSelection();
    return store.subscribe((state, previousState) => {
      if (isCellEdit(state, previousState) || state.selection !== previousState.selection) {
        isFollowingSelectionRef.current = true;
        scrollToSelection();
      }
    });
  }, [store, indexName, axis, sizeDp, scrollRef]);

  return {
    scrollRef,
    scrollOffset,
    indexes: listIndexes(range.count, range.firstIndex),
    setOffset: (offsetDp) => {
      offsetRef.current = offsetDp;
      updateRange(sizeDp);
    },
    setSize: (newSizeDp) => {
      setSizeDp(newSizeDp);
      updateRange(newSizeDp);
    },
    releaseSelection: () => {
      isFollowingSelectionRef.current = false;
    },
  };
}
