import {
  createContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { Snackbar, type SnackbarContent, type SnackbarPosition } from './Snackbar';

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
  /** Raises snackbars by `heightDp`, until the returned function is called. */
  addOffset: (heightDp: number) => () => void;
}

const SnackbarContext = createContext<SnackbarController | null>(null);

/** The height in dp of the visible snackbar with its margins, or 0 without one. */
export const SnackbarHeightContext = createContext(0);

interface SnackbarProviderProps {
  position?: SnackbarPosition;
  children: ReactNode;
}

/** Shows the newest snackbar that has not been hidden, over `children`. */
export function SnackbarProvider({
  position = 'bottom',
  children,
}: SnackbarProviderProps): ReactElement {
  const { clock } = useDevice();
  const [entries, setEntries] = useState<SnackbarEntry[]>([]);
  const [offsets, setOffsets] = useState<{ heightDp: number }[]>([]);
  const [heightDp, setHeightDp] = useState(0);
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
      addOffset(offsetDp) {
        const addedOffset = { heightDp: offsetDp };
        setOffsets((current) => [...current, addedOffset]);
        return () => setOffsets((current) => current.filter((offset) => offset !== addedOffset));
      },
    }),
    [clock],
  );

  // No timer may outlive the provider.
  const hideAllSnackbars = useEffectEvent(() => entries.forEach((entry) => entry.hide()));
  useEffect(() => () => hideAllSnackbars(), []);

  const visibleEntry = entries.at(-1);
  return (
    <SnackbarContext value={controller}>
      <SnackbarHeightContext value={visibleEntry ? heightDp : 0}>{children}</SnackbarHeightContext>
      {visibleEntry && (
        <Snackbar
          key={visibleEntry.id}
          message={visibleEntry.message}
          actions={visibleEntry.actions}
          position={position}
          offsetDp={offsets.reduce((sum, offset) => sum + offset.heightDp, 0)}
          onHeightChange={setHeightDp}
          onHide={visibleEntry.hide}
        />
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarController {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
