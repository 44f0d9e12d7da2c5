import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@src/components/AppText';
import { Banner } from '@src/components/Banner';
import { Card } from '@src/components/Card';
import { CardHeader } from '@src/components/CardHeader';
import { Chip } from '@src/components/Chip';
import { ChipRow } from '@src/components/ChipRow';
import { EmptyState } from '@src/components/EmptyState';
import { Page } from '@src/components/layout/Page';
import { SearchField } from '@src/components/SearchField';
import { getBudget } from '@src/data/budget';
import type { BudgetTarget } from '@src/hooks/routes';
import { useModals } from '@src/hooks/useModals';
import { SearchResults } from './SearchResults';
import { useBudgetSearch } from './useBudgetSearch';

export const BudgetSearchPage = ({
  onSelect,
}: {
  onSelect(target: BudgetTarget): void;
}): ReactElement => {
  const { t } = useTranslation();
  const { closeModal } = useModals();
  const budget = getBudget();
  const [query, setQuery] = useState('');
  const state = useBudgetSearch(budget, query);

  function openTarget(target: BudgetTarget): void {
    onSelect(target);
    closeModal();
  }

  return (
    <Page
      title={t('budget.search.title')}
      hasAutoFocusField
      accessory={
        <SearchField
          autoFocus
          label={t('budget.search.title')}
          placeholder={t('budget.search.placeholder')}
          query={query}
          onChangeQuery={setQuery}
          testID="budget-search-input"
        />
      }
    >
      {state.status === 'blank' && (
        <Card>
          <CardHeader title={t('budget.search.suggestionsTitle')} />
          <ChipRow>
            {t('budget.search.suggestions')
              .split(', ')
              .map(suggestion => (
                <Chip
                  key={suggestion}
                  label={suggestion}
                  onPress={() => setQuery(suggestion)}
                />
              ))}
          </ChipRow>
          <AppText variant="caption" color="textSecondary">
            {t('budget.search.hint', { nodeCount: budget.nodesById.size })}
          </AppText>
        </Card>
      )}
      {state.status === 'noResult' && (
        <Card>
          <EmptyState
            title={t('budget.search.noResultTitle')}
            body={t('budget.search.noResultBody')}
          />
        </Card>
      )}
      {state.status === 'approximate' && (
        <Banner
          tone="info"
          icon={Search}
          message={t('budget.search.approximate')}
        />
      )}
      {'result' in state && (
        <SearchResults
          budget={budget}
          result={state.result}
          onSelect={openTarget}
        />
      )}
    </Page>
  );
};
