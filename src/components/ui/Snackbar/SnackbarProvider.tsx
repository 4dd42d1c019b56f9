import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useDevice } from '@/services/device/DeviceContext';

import { Snackbar, type SnackbarContent } from './Snackbar';

const defaultDurationMs = 4000;

interface SnackbarOptions extends SnackbarContent {
  /** Counts from the call, also while a newer snackbar covers this one. May be `Infinity`. */
  durationMs?: number;
}

interface SnackbarEntry extends SnackbarContent {
  id: number;
  hide: () => void;
}

interface SnackbarController {
  /** Returns a function that hides the snackbar. Pressing one of its actions also hides it. */
  showSnackbar: (options: SnackbarOptions) => () => void;
  /** Keeps snackbars `heightDp` above the bottom inset, until the returned function is called. */
  addOffset: (heightDp: number) => () => void;
}

const SnackbarContext = createContext<SnackbarController | null>(null);

/** Shows the newest snackbar that has not been hidden, over `children`. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useDevice();
  const [entries, setEntries] = useState<SnackbarEntry[]>([]);
  const [offsets, setOffsets] = useState<{ heightDp: number }[]>([]);
  const nextIdRef = useRef(0);

  const controller = useMemo<SnackbarController>(
    () => ({
      showSnackbar({ durationMs = defaultDurationMs, ...content }) {
        const id = nextIdRef.current++;
        function removeEntry(): void {
          setEntries((current) => current.filter((entry) => entry.id !== id));
        }
        const cancelTimer = Number.isFinite(durationMs)
          ? clock.startTimer(removeEntry, durationMs)
          : undefined;
        function hideSnackbar(): void {
          cancelTimer?.();
          removeEntry();
        }
        setEntries((current) => [...current, { ...content, id, hide: hideSnackbar }]);
        return hideSnackbar;
      },
      addOffset(heightDp) {
        const addedOffset = { heightDp };
        setOffsets((current) => [...current, addedOffset]);
        return () => setOffsets((current) => current.filter((offset) => offset !== addedOffset));
      },
    }),
    [clock],
  );

  const visibleEntry = entries.at(-1);
  return (
    <SnackbarContext value={controller}>
      {children}
      {visibleEntry && (
        <Snackbar
          key={visibleEntry.id}
          message={visibleEntry.message}
          actions={visibleEntry.actions}
          offsetDp={Math.max(0, ...offsets.map((offset) => offset.heightDp))}
          onHide={visibleEntry.hide}
        />
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarController {
  const controller = useContext(SnackbarContext);
  if (!controller) {
    throw new Error('useSnackbar requires a SnackbarProvider');
  }
  return controller;
}
