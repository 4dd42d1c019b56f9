const UNITS = ['B', 'KB', 'MB', 'GB'];
const UNIT_FACTOR = 1024;

/** "512 B", "1.2 MB". Units are binary, so the upload limit reads "100 MB". */
export function formatFileSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    value /= UNIT_FACTOR;
    unitIndex += 1;
  }
  const unit = UNITS[unitIndex];
  return `${Number(value.toFixed(unit === 'KB' ? 0 : 1))} ${unit}`;
}
