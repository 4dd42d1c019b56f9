import { useState, type ReactElement, type ReactNode } from 'react';

import { SheetContent } from './SheetContent';
import { SheetModal, type SheetVariant } from './SheetModal';

export interface SheetVisibilityProps {
  isOpen: boolean;
  /** The user asks to close the sheet. It is not called when `isOpen` becomes false. */
  onClose: () => void;
}

interface SheetProps extends SheetVisibilityProps {
  title?: string;
  /** The accessible name of the dialog. */
  label?: string;
  /** `content` fits and scrolls its children. `list` is tall, and leaves scrolling to a `List`. */
  variant?: SheetVariant;
  /** Adds the screen margin around the children, and a gap between them. */
  isPadded?: boolean;
  children: ReactNode;
}

/**
 * `children` render in a portal, and receive new props one render late. Keep the text of a
 * controlled input in a component inside the sheet; otherwise its caret jumps.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  label = title ?? 'Options',
  variant = 'content',
  isPadded = variant === 'content',
  children,
}: SheetProps): ReactElement | null {
  const [swipeCount, setSwipeCount] = useState(0);

  function handleSwipeClose(): void {
    // The new key presents the sheet again if `onClose` leaves `isOpen` true.
    setSwipeCount(swipeCount + 1);
    onClose();
  }

  if (!isOpen) {
    return null;
  }
  return (
    <SheetModal
      key={swipeCount}
      label={label}
      variant={variant}
      onClose={onClose}
      onSwipeClose={handleSwipeClose}
    >
      <SheetContent title={title} variant={variant} isPadded={isPadded}>
        {children}
      </SheetContent>
    </SheetModal>
  );
}
