/** Compares by code unit, which is also PostgreSQL's order for lower-case UUIDs. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** `lists.flat()`, which is several times slower without a JIT. */
export function flattenLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  const items: Item[] = [];
  lists.forEach(list => list.forEach(item => items.push(item)));
  return items;
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** `Map.groupBy`, which neither Hermes nor Node 20 has. */
export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

/** A copy of `items` with `item` added, or removed if it was there. */
export function toggleItem<Item>(items: ReadonlySet<Item>, item: Item): Set<Item> {
  const copy = new Set(items);
  if (!copy.delete(item)) copy.add(item);
  return copy;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}
