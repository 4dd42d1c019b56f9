import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useScaledWindowSize } from '@/design/useScaledWindowSize';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { formatDeadline } from '@/utils/time/formatDeadline';

import { DeadlineMenuSheet } from './DeadlineMenuSheet';

/** In a narrower window, the icon would push the deadline chip onto a second row. */
const minWidthForDeadlineIcon = 390;
interface DeadlineChipProps {
  deadlineUtc: string | null;
  onSelect: (deadlineUtc: string) => void;
  onDismiss: () => void;
}

export function DeadlineChip({
  deadlineUtc,
  onSelect,
  onDismiss,
}: DeadlineChipProps): ReactElement {
  const timeContext = useTimeContext();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = deadlineUtc && formatDeadline(deadlineUtc, timeContext);
  const hasIcon = useScaledWindowSize().width >= minWidthForDeadlineIcon;
  useAnnouncement(label && `Deadline: ${label}`);
  return (
    <>
      {label ? (
        <Chip
          variant="tonal"
          icon={hasIcon ? Clock : undefined}
          label={label}
          aria-label={`Deadline: ${label}`}
          dismissLabel="Remove deadline"
          onPress={() => setIsMenuOpen(true)}
          onDismiss={onDismiss}
        />
      ) : (
        <Chip icon={Clock} label="Deadline" onPress={() => setIsMenuOpen(true)} />
      )}
      <DeadlineMenuSheet
        deadlineUtc={deadlineUtc}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onSelect={onSelect}
      />
    </>
  );
}
