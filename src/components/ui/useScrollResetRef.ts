import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** Returns a ref for a `List` of search results, which scrolls to the top when `query` changes. */
export function useScrollResetRef<Item>(query: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);
  return listRef;
}
