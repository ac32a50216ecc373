export function appendToList<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  const list = lists.get(key);
  if (list === undefined) {
    // Most lists stay at one item, and pushing onto an empty array reserves room for 17.
    lists.set(key, [item]);
  } else {
    list.push(item);
  }
}
