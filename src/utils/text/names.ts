import { formatCount } from './formatCount';

export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s/, 1)[0] ?? '';
}

/**
 * "A", "A and B", "A, B and C", "A, B and 2 others". A single name past `visibleCount` is written
 * out, because "1 other" is no shorter.
 */
export function formatNameList(names: readonly string[], visibleCount = 2): string {
  const hiddenCount = names.length - visibleCount;
  const items =
    hiddenCount > 1 ? [...names.slice(0, visibleCount), formatCount(hiddenCount, 'other')] : names;
  if (items.length <= 1) return items[0] ?? '';
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
