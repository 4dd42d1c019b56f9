/** Removes the item whose key equals that of `item`, or appends `item` if there is none. */
export function toggleItem<Item>(
  items: Item[],
  item: Item,
  getKey: (item: Item) => unknown = (value) => value,
): Item[] {
  const otherItems = items.filter((other) => getKey(other) !== getKey(item));
  return otherItems.length < items.length ? otherItems : [...items, item];
}
