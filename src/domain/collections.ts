/** `Object.keys` with the key type preserved, for constant label tables. */
export function getKeys<Key extends string>(record: Readonly<Record<Key, unknown>>): Key[] {
  return Object.keys(record) as Key[];
}

/** `Map.groupBy`, which Hermes lacks. Groups keep the order of their first item. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function getUniqueItems<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Returns `items` without `item` when it is present, otherwise with `item` appended. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
