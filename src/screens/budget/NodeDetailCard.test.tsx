import { render, screen } from '@testing-library/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { getBudget } from '@src/data/budget';
import { getPathToNode, getStateListing } from '@src/domain/budget/listing';
import { AppStoreContext } from '@src/hooks/useAppStore';
import { ModalActionsContext } from '@src/hooks/useModals';
import { getI18n } from '@src/i18n/getI18n';
import { getAppStore } from '@src/store/getAppStore';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { PUBLISHED_RECORDS } from '@test/fixtures/publishedRecords';
import { TEST_SNAPSHOT } from '@test/fixtures/testSnapshot';
import { NodeDetailCard } from './NodeDetailCard';

const budget = getBudget();
const store = getAppStore(createFakeServices(PUBLISHED_RECORDS), TEST_SNAPSHOT);

function renderNode(node, language = 'en') {
  const listing = getStateListing(budget, getPathToNode(budget, node).at(-1));
  return render(
    <AppStoreContext value={store}>
      <QueryClientProvider client={store.datasetStore.queryClient}>
        <I18nextProvider i18n={getI18n(language)}>
          <ModalActionsContext value={{}}>
            <NodeDetailCard
              budget={budget}
              node={node}
              listing={listing}
              rankIndex={listing.items.indexOf(node)}
            />
          </ModalActionsContext>
        </I18nextProvider>
      </QueryClientProvider>
    </AppStoreContext>,
  );
}

it.each(['fr', 'en'])(
  'opens every node in %s, with no missing value or raw markup',
  language => {
    for (const node of budget.nodesById.values()) {
      const { unmount } = renderNode(node, language);

      expect(screen.root).toHaveTextContent(node.label[language], {
        exact: false,
      });
      expect(screen.root).not.toHaveTextContent(/NaN|undefined|{{|\]\(/);
      unmount();
    }
  },
);

it('shows the smallest action as less than a cent per inhabitant', () => {
  renderNode(budget.nodesById.get('195-07'));

  expect(screen.getByText('€62,000')).toBeOnTheScreen();
  expect(screen.getByText('< €0.01')).toBeOnTheScreen();
  expect(screen.getByText(/< 0.1% of the budget/)).toBeOnTheScreen();
});

it('explains the only action of a programme', () => {
  renderNode(
    [...budget.nodesById.values()].find(
      node => node.level === 'programme' && node.children.length === 1,
    ).children[0],
  );

  expect(
    screen.getByText(/^This is the only action of the programme/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See detail' })).toBeNull();
});
