/** `items` must not be empty. */
export function getLastItem<Item>(items: readonly Item[]): Item {
  return items[items.length - 1];
}
