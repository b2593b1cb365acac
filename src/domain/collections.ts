export function groupItems<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  items.forEach(item => itemsById.set(item.id, item));
  return itemsById;
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Wraps compute so that it runs once per object. Rows are immutable, so the result stays valid. */
export function cacheByIdentity<Row extends object, Value>(
  compute: (row: Row) => Value,
): (row: Row) => Value {
  const values = new WeakMap<Row, Value>();
  return row => {
    let value = values.get(row);
    if (value === undefined) {
      value = compute(row);
      values.set(row, value);
    }
    return value;
  };
}
