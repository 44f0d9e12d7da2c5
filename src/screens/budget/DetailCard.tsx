import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type Text } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Card } from '@src/components/Card';
import { ColorDot } from '@src/components/ColorDot';
import { IconButton } from '@src/components/IconButton';
import type { BudgetListing } from '@src/domain/budget/listing';
import { formatEuroCompact } from '@src/format/amounts';
import { formatShare } from '@src/format/numbers';
import { useLanguage } from '@src/hooks/useLanguage';
import { useLayout } from '@src/hooks/useLayout';
import { usePalette } from '@src/hooks/usePalette';
import { useScreenReaderFocus } from '@src/hooks/useScreenReaderFocus';
import { useSystemActions } from '@src/hooks/useSystemActions';
import { getSliceColor } from '@src/theme/getSliceColor';
import { SPACING } from '@src/theme/metrics';
import { FigureTiles } from './FigureTiles';
import { useCostPerInhabitant } from './useCostPerInhabitant';

export interface SelectionProps {
  listing: BudgetListing;
  /** The index of the selected item in `listing.items`. */
  rankIndex: number;
  onClose(): void;
  ref: Ref<View>;
}

export interface SharedFigures {
  label: string;
  amount: string;
  cost: string;
}

interface DetailCardProps extends SelectionProps {
  buildShareText(figures: SharedFigures): string;
  /** Stands between the title and the figures. */
  subtitle?: ReactNode;
  children: ReactNode;
}

/** What the detail of a budget node and of a social branch have in common. */
export const DetailCard = ({
  listing,
  rankIndex,
  onClose,
  ref,
  buildShareText,
  subtitle,
  children,
}: DetailCardProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { isLargeText } = useLayout();
  const { shareText } = useSystemActions();
  const item = listing.items[rankIndex];
  const titleRef = useScreenReaderFocus<Text>(item.id);
  const label = item.label[language];
  const amount = formatEuroCompact(item.amountEur, language);
  const cost = useCostPerInhabitant(item.amountEur);

  return (
    <Card ref={ref} testID="budget-detail">
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <View style={[styles.titleLine, !isLargeText && styles.title]}>
          <ColorDot color={getSliceColor(palette, rankIndex)} />
          <AppText
            ref={titleRef}
            role="heading"
            variant="cardTitle"
            style={styles.title}
          >
            {label}
          </AppText>
        </View>
        <View style={[styles.buttons, isLargeText && styles.stackedButtons]}>
          <IconButton
            icon={Share}
            label={t('common.share')}
            variant="plain"
            onPress={() => shareText(buildShareText({ label, amount, cost }))}
          />
          <IconButton
            icon={X}
            label={t('budget.detail.close')}
            variant="plain"
            onPress={onClose}
          />
        </View>
      </View>
      {subtitle !== undefined && (
        <View style={styles.subtitle}>{subtitle}</View>
      )}
      <FigureTiles
        tiles={[
          { value: amount, caption: t('budget.detail.amount') },
          {
            value: formatShare(item.amountEur, listing.totalEur, language),
            caption: t(`budget.shareOf.${listing.kind}`),
          },
          { value: cost, caption: t('budget.detail.perInhabitant') },
        ]}
      />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  stackedHeader: { flexDirection: 'column-reverse', gap: SPACING.sm },
  title: { flex: 1 },
  subtitle: { marginTop: -SPACING.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  buttons: {
    flexDirection: 'row',
    marginVertical: -11,
    marginRight: -SPACING.md,
  },
  stackedButtons: { alignSelf: 'flex-end', marginRight: 0 },
});
