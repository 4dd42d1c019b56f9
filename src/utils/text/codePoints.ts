/** Counts as the server does; `text.length` counts most emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the first `count` code points and the remainder, never splitting a surrogate pair. */
export function splitAtCodePoint(text: string, count: number): [head: string, tail: string] {
  const head = Array.from(text.slice(0, count * 2))
    .slice(0, count)
    .join('');
  return [head, text.slice(head.length)];
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
