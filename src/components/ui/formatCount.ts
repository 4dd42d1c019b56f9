const maxDisplayedCount = 99;

export function formatCount(count: number): string {
  return count > maxDisplayedCount ? `${maxDisplayedCount}+` : String(count);
}
