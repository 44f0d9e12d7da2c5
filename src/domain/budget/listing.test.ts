import { getBudget } from '@src/data/budget';
import { getLastItem } from '@src/domain/getLastItem';
import { getPathToNode, getStateListing } from './listing';
import { groupSlices } from './slices';

it('has a path to a listing that holds each node', () => {
  const budget = getBudget();
  const unreachableNodes = [...budget.nodesById.values()].filter(
    node =>
      !getStateListing(
        budget,
        getLastItem(getPathToNode(budget, node)),
      ).items.includes(node),
  );

  expect(unreachableNodes).toEqual([]);
});

it.each([
  [1, 1, 0],
  [9, 9, 0],
  [10, 8, 2],
  [33, 8, 25],
])(
  'groups %i items as %i slices and %i others',
  (itemCount, sliceCount, otherCount) => {
    const { slicedItems, otherItems } = groupSlices(
      Array(itemCount).fill(null),
    );

    expect([slicedItems.length, otherItems.length]).toEqual([
      sliceCount,
      otherCount,
    ]);
  },
);
