import { useWindowDimensions } from 'react-native';

const minWidthForRows = 300;

/**
 * The window's size in dp, divided by an enlarged system text size. Large text leaves as little
 * room as a small window, so a breakpoint for text compares against this size.
 */
export function useScaledWindowSize(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  const divisor = Math.max(1, fontScale);
  return { width: width / divisor, height: height / divisor };
}

/** Whether the text is so large that a row which fits every phone at the default size must stack. */
export function useHasLargeText(): boolean {
  return useScaledWindowSize().width < minWidthForRows;
}
