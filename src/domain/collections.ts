interface Group<Key, Item> {
  key: Key;
  items: [Item, ...Item[]];
}

/** Groups items by key, in order of first appearance. */
export function groupItems<Key, Item>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Group<Key, Item>[] {
  const groups = new Map<Key, Group<Key, Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.items.push(item);
    } else {
      groups.set(key, { key, items: [item] });
    }
  }
  return [...groups.values()];
}

/** Removes `item` when `items` has it, and appends it otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

/** Returns a record with the keys of `record` and the values of `computeValue`. */
export function mapRecord<Key extends string, Value>(
  record: Record<Key, unknown>,
  computeValue: (key: Key) => Value,
): Record<Key, Value> {
  const keys = Object.keys(record) as Key[];
  return Object.fromEntries(keys.map(key => [key, computeValue(key)])) as Record<Key, Value>;
}
