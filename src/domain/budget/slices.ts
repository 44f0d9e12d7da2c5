export const MAX_SLICE_COUNT = 8;

export interface SliceGroups<Item> {
  slicedItems: Item[];
  /** The members of the "others" slice; empty when there is none. */
  otherItems: Item[];
}

/** `items` is sorted largest first. A single leftover item keeps its own slice. */
export function groupSlices<Item>(items: Item[]): SliceGroups<Item> {
  const sliceCount =
    items.length > MAX_SLICE_COUNT + 1 ? MAX_SLICE_COUNT : items.length;
  return {
    slicedItems: items.slice(0, sliceCount),
    otherItems: items.slice(sliceCount),
  };
}
