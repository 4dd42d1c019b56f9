/** Removes trailing characters that match `characterPattern`, in linear time unlike `/[…]+$/`. */
export function trimEndMatching(text: string, characterPattern: RegExp): string {
  let end = text.length;
  while (end > 0 && characterPattern.test(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}
