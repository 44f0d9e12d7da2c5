import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@src/components/ListCard';
import { ListRow } from '@src/components/ListRow';
import { getNodeAncestors } from '@src/domain/budget/getNodeAncestors';
import type { BudgetItem } from '@src/domain/budget/listing';
import type {
  Budget,
  BudgetNode,
  BudgetSearchResult,
} from '@src/domain/budget/types';
import { formatEuroCompact } from '@src/format/amounts';
import type { BudgetTarget } from '@src/hooks/routes';
import { useLanguage } from '@src/hooks/useLanguage';

interface SearchResultsProps {
  budget: Budget;
  result: BudgetSearchResult;
  onSelect(target: BudgetTarget): void;
}

/** Social branches have their own card, since they are outside the State budget. */
export const SearchResults = ({
  budget,
  result,
  onSelect,
}: SearchResultsProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();

  function describePath(node: BudgetNode): string {
    const labels = getNodeAncestors(budget, node).map(
      ancestor => ancestor.label[language],
    );
    return labels.length === 0
      ? t('budget.search.missionPath')
      : labels.join(' › ');
  }

  function renderRow(
    item: BudgetItem,
    scope: BudgetTarget['scope'],
    path: string,
  ): ReactElement {
    return (
      <ListRow
        key={item.id}
        title={item.label[language]}
        subtitle={path}
        subtitleLineCount={3}
        value={formatEuroCompact(item.amountEur, language)}
        onPress={() => onSelect({ scope, id: item.id })}
      />
    );
  }

  return (
    <>
      {result.socialBranches.length > 0 && (
        <ListCard>
          {result.socialBranches.map(branch =>
            renderRow(branch, 'social', t('budget.search.socialPath')),
          )}
        </ListCard>
      )}
      {result.nodes.length > 0 && (
        <ListCard>
          {result.nodes.map(node =>
            renderRow(node, 'state', describePath(node)),
          )}
        </ListCard>
      )}
    </>
  );
};
