import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DonutChart, type DonutSlice } from '@src/components/charts/DonutChart';
import type { BudgetListing } from '@src/domain/budget/listing';
import { groupSlices } from '@src/domain/budget/slices';
import { sumAmountsEur } from '@src/domain/budget/sumAmountsEur';
import { formatEuroCompact } from '@src/format/amounts';
import { formatShare } from '@src/format/numbers';
import { useLanguage } from '@src/hooks/useLanguage';
import { usePalette } from '@src/hooks/usePalette';
import { getSliceColor } from '@src/theme/getSliceColor';

export const OTHERS_SLICE_ID = 'others';

interface BudgetDonutProps {
  listing: BudgetListing;
  /** An item's id, or `OTHERS_SLICE_ID`. */
  selectedId: string | null;
  onSelect(id: string | null): void;
  size: number;
}

export const BudgetDonut = ({
  listing,
  selectedId,
  onSelect,
  size,
}: BudgetDonutProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { items, kind, totalEur } = listing;

  const slices = useMemo(() => {
    function createSlice(
      id: string,
      label: string,
      amountEur: number,
      index: number,
    ): DonutSlice {
      const share = formatShare(amountEur, totalEur, language);
      const value = `${formatEuroCompact(amountEur, language)}, ${share}`;
      return {
        id,
        value: amountEur,
        color: getSliceColor(palette, index),
        accessibleName: t('common.labelledValue', { label, value }),
      };
    }
    const { slicedItems, otherItems } = groupSlices(items);
    const itemSlices = slicedItems.map((item, index) =>
      createSlice(item.id, item.label[language], item.amountEur, index),
    );
    if (otherItems.length === 0) {
      return itemSlices;
    }
    const label = t('budget.othersWithCount', {
      members: t(`budget.counts.${kind}`, { count: otherItems.length }),
    });
    return [
      ...itemSlices,
      createSlice(
        OTHERS_SLICE_ID,
        label,
        sumAmountsEur(otherItems),
        itemSlices.length,
      ),
    ];
  }, [items, kind, totalEur, language, palette, t]);

  const selectedSlice = slices.find(slice => slice.id === selectedId);
  const selectedEur =
    selectedSlice?.value ??
    items.find(item => item.id === selectedId)?.amountEur;
  const center =
    selectedEur === undefined
      ? {
          value: formatEuroCompact(sumAmountsEur(items), language),
          caption: t(`budget.counts.${kind}`, { count: items.length }),
        }
      : {
          value: formatShare(selectedEur, totalEur, language),
          caption: t(`budget.shareOf.${kind}`),
        };

  return (
    <DonutChart
      slices={slices}
      selectedId={
        selectedId === null ? null : selectedSlice?.id ?? OTHERS_SLICE_ID
      }
      onSelect={onSelect}
      size={size}
      centerValue={center.value}
      centerCaption={center.caption}
    />
  );
};
