import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { OTHERS_SLICE_ID } from '@src/components/BudgetDonut';
import { BundledDataBanner, OfflineBanner } from '@src/components/DataNotices';
import { Footnote } from '@src/components/Footnote';
import { IconButton } from '@src/components/IconButton';
import {
  TabScreen,
  type TabScreenHandle,
} from '@src/components/layout/TabScreen';
import { SegmentedControl } from '@src/components/SegmentedControl';
import { SourceLink } from '@src/components/SourceLink';
import { getBudget } from '@src/data/budget';
import { getSocialListing, getStateListing } from '@src/domain/budget/listing';
import { getLastItem } from '@src/domain/getLastItem';
import { formatEuroBillions } from '@src/format/amounts';
import { useBackHandler } from '@src/hooks/useBackHandler';
import { useLanguage } from '@src/hooks/useLanguage';
import { useLayout } from '@src/hooks/useLayout';
import { useModals } from '@src/hooks/useModals';
import { DATASETS, SHIPPED_DATASETS } from '@src/store/datasetDeclarations';
import { BranchDetailCard } from './BranchDetailCard';
import { BudgetChartCard } from './BudgetChartCard';
import { NodeDetailCard } from './NodeDetailCard';
import { RankedList } from './RankedList';
import { useBudgetNavigation, type BudgetScope } from './useBudgetNavigation';

const SCOPES: BudgetScope[] = ['state', 'social'];
const CARD_OVERLAP = 94;

/** Enough for a detail card's figures, explanation and button, while the donut stays in view. */
const REVEALED_HEIGHT = 400;

export const BudgetScreen = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openModal } = useModals();
  const { fontScale } = useLayout();
  const isFocused = useIsFocused();
  const budget = getBudget();
  const navigation = useBudgetNavigation(budget);
  const { scope, path, selectedId, moveCount } = navigation;
  const isState = scope === 'state';

  const listing = useMemo(
    () =>
      isState
        ? getStateListing(budget, getLastItem(path))
        : getSocialListing(budget),
    [budget, isState, path],
  );
  const selectedIndex = listing.items.findIndex(item => item.id === selectedId);
  const selectedNode =
    selectedId === null ? undefined : budget.nodesById.get(selectedId);
  const selectedBranch = budget.socialBranches.find(
    branch => branch.id === selectedId,
  );

  useBackHandler(isFocused && isState && path.length > 1, () =>
    navigation.goToStep(path.length - 2),
  );

  const screenRef = useRef<TabScreenHandle>(null);
  const chartRef = useRef<View>(null);
  const detailRef = useRef<View>(null);
  useEffect(() => {
    const element = detailRef.current ?? chartRef.current;
    if (moveCount > 0 && element !== null) {
      screenRef.current?.revealElement(element, REVEALED_HEIGHT * fontScale);
    }
  }, [moveCount, fontScale]);

  const detailProps = {
    ref: detailRef,
    listing,
    rankIndex: selectedIndex,
    onClose: () => navigation.selectItem(null),
  };

  return (
    <TabScreen
      ref={screenRef}
      title={t('common.tabs.budget')}
      actions={
        <IconButton
          icon={Search}
          label={t('budget.search.title')}
          variant="header"
          onPress={() =>
            openModal({ name: 'budgetSearch', onSelect: navigation.openTarget })
          }
          testID="budget-search-button"
        />
      }
      hero={
        <SegmentedControl
          label={t('budget.scope')}
          options={SCOPES.map(value => ({
            value,
            label: t(`budget.${value}`),
          }))}
          value={scope}
          onChange={navigation.selectScope}
        />
      }
      overlap={CARD_OVERLAP}
    >
      <OfflineBanner />
      <BudgetChartCard
        ref={chartRef}
        budget={budget}
        listing={listing}
        navigation={navigation}
        onSelectSlice={id =>
          id === OTHERS_SLICE_ID
            ? navigation.openOthers()
            : navigation.selectItem(id)
        }
      />
      {selectedNode && (
        <NodeDetailCard
          {...detailProps}
          budget={budget}
          node={selectedNode}
          onOpenChildren={navigation.openChildren}
        />
      )}
      {selectedBranch && (
        <BranchDetailCard
          {...detailProps}
          year={budget.socialYear}
          branch={selectedBranch}
        />
      )}
      <RankedList
        listing={listing}
        selectedId={selectedId}
        onSelect={navigation.selectItem}
      />
      <Footnote
        markup={
          isState
            ? t('budget.stateNote', {
                refunds: formatEuroBillions(
                  budget.excludedRefundsEur,
                  language,
                ),
              })
            : t('budget.socialNote')
        }
      />
      <BundledDataBanner datasetIds={['population']} />
      <SourceLink
        citations={[
          isState
            ? SHIPPED_DATASETS.stateBudget
            : SHIPPED_DATASETS.socialProtection,
          DATASETS.population,
        ]}
      />
    </TabScreen>
  );
};
