import { getDeadlinePresets } from '@/utils/time/deadlinePresets';
import { getDayKey } from '@/utils/time/formatDate';
import { formatDeadline } from '@/utils/time/formatDeadline';
import type { TimeContext } from '@/utils/time/TimeContext';

export interface DeadlineOption {
  label: string;
  deadlineUtc: string;
}

/** Returns the presets, with `selectedUtc` in place of the one on its day, or else of the last. */
export function getDeadlineOptions(
  selectedUtc: string | null,
  context: TimeContext,
): DeadlineOption[] {
  const presets = getDeadlinePresets(context);
  if (selectedUtc === null) {
    return presets;
  }
  const selectedDay = getDayKey(selectedUtc, context.timezone);
  const replacedPreset =
    presets.find(({ deadlineUtc }) => getDayKey(deadlineUtc, context.timezone) === selectedDay) ??
    presets.at(-1);
  const selectedOption = { label: formatDeadline(selectedUtc, context), deadlineUtc: selectedUtc };
  return presets.map((preset) => (preset === replacedPreset ? selectedOption : preset));
}
