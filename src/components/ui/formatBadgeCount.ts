const maxDisplayedCount = 99;

export function formatBadgeCount(count: number): string {
  return count > maxDisplayedCount ? `${maxDisplayedCount}+` : String(count);
}
