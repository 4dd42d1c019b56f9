import Calendar from 'lucide-react-native/icons/calendar';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useMemo, useState, type ReactElement } from 'react';

import { DeadlinePicker } from '@/components/taskComposer/DeadlinePicker';
import type { IconComponent } from '@/components/ui/Icon';
import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { getDeadlinePresets, type DeadlinePreset } from '@/utils/time/deadlinePresets';
import { formatTime } from '@/utils/time/formatTime';

const presetIcons: Record<DeadlinePreset['id'], IconComponent> = {
  today: Sun,
  tomorrow: Sunrise,
  nextMonday: CalendarArrowUp,
};

interface DeadlineMenuSheetProps extends SheetVisibilityProps {
  deadlineUtc: string | null;
  onSelect: (deadlineUtc: string) => void;
}

/** Offers the presets, and the native picker for any other deadline. */
export function DeadlineMenuSheet({
  deadlineUtc,
  onSelect,
  ...visibilityProps
}: DeadlineMenuSheetProps): ReactElement {
  const timeContext = useTimeContext();
  const presets = useMemo(() => getDeadlinePresets(timeContext), [timeContext]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const presetItems = presets.map((preset) => ({
    label: `${preset.label}, ${formatTime(preset.deadlineUtc, timeContext)}`,
    icon: presetIcons[preset.id],
    isSelected: preset.deadlineUtc === deadlineUtc,
    onPress: () => onSelect(preset.deadlineUtc),
  }));
  return (
    <>
      <MenuSheet
        title="Deadline"
        items={[
          ...presetItems,
          { label: 'Pick date and time', icon: Calendar, onPress: () => setIsPickerOpen(true) },
        ]}
        {...visibilityProps}
      />
      {isPickerOpen && (
        <DeadlinePicker
          deadlineUtc={deadlineUtc}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
