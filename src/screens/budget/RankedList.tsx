import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { ListCard } from '@src/components/ListCard';
import { ProgressBar } from '@src/components/ProgressBar';
import { TermText } from '@src/components/terms/TermText';
import { Touchable } from '@src/components/Touchable';
import { isSocialBranch, type BudgetListing } from '@src/domain/budget/listing';
import type { SocialBranch } from '@src/domain/budget/types';
import { formatEuroCompact } from '@src/format/amounts';
import { formatShare } from '@src/format/numbers';
import { useLanguage } from '@src/hooks/useLanguage';
import { useLayout } from '@src/hooks/useLayout';
import { usePalette } from '@src/hooks/usePalette';
import { getSliceColor } from '@src/theme/getSliceColor';
import { SPACING } from '@src/theme/metrics';
import { useCostPerInhabitant } from './useCostPerInhabitant';

const SHARE_WIDTH = 48;

interface RankedRowProps {
  listing: BudgetListing;
  index: number;
  isSelected: boolean;
  onSelect(id: string): void;
}

const RankedRow = memo(
  ({ listing, index, isSelected, onSelect }: RankedRowProps): ReactElement => {
    const language = useLanguage();
    const palette = usePalette();
    const { isLargeText, fontScale } = useLayout();
    const item = listing.items[index];
    return (
      <Touchable onPress={() => onSelect(item.id)} style={styles.row}>
        <View style={!isLargeText && styles.line}>
          <AppText
            variant="bodyStrong"
            color={isSelected ? 'primary' : 'text'}
            style={!isLargeText && styles.label}
          >
            {item.label[language]}
          </AppText>
          <AppText variant="smallFigure">
            {formatEuroCompact(item.amountEur, language)}
          </AppText>
        </View>
        <View style={[styles.line, styles.barLine]}>
          <ProgressBar
            ratio={item.amountEur / listing.items[0].amountEur}
            color={getSliceColor(palette, index)}
          />
          <AppText
            variant="caption"
            color="textSecondary"
            style={[styles.share, { minWidth: SHARE_WIDTH * fontScale }]}
          >
            {formatShare(item.amountEur, listing.totalEur, language)}
          </AppText>
        </View>
      </Touchable>
    );
  },
);

/** The four branches are few enough to explain in the list itself. */
const BranchSummary = ({ branch }: { branch: SocialBranch }): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const cost = useCostPerInhabitant(branch.amountEur);
  return (
    <View style={styles.summary}>
      <AppText variant="captionStrong">
        {t('budget.costPerInhabitant', { cost })}
      </AppText>
      <TermText
        variant="label"
        color="textSecondary"
        markup={branch.explanation[language]}
      />
    </View>
  );
};

interface RankedListProps {
  listing: BudgetListing;
  selectedId: string | null;
  onSelect(id: string): void;
}

/** Holds every item of the listing, the members of the "others" slice too. */
export const RankedList = ({
  listing,
  selectedId,
  onSelect,
}: RankedListProps): ReactElement => (
  <ListCard>
    {listing.items.map((item, index) => (
      <View key={item.id}>
        <RankedRow
          listing={listing}
          index={index}
          isSelected={item.id === selectedId}
          onSelect={onSelect}
        />
        {isSocialBranch(item) && <BranchSummary branch={item} />}
      </View>
    ))}
  </ListCard>
);

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.md },
  barLine: { alignItems: 'center' },
  label: { flex: 1 },
  share: { textAlign: 'right' },
  summary: { gap: 2, paddingBottom: SPACING.md },
});
