import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Badge } from '@src/components/Badge';
import { BudgetDonut } from '@src/components/BudgetDonut';
import { Card } from '@src/components/Card';
import { TermText } from '@src/components/terms/TermText';
import type { BudgetListing } from '@src/domain/budget/listing';
import type { Budget } from '@src/domain/budget/types';
import { useLayout } from '@src/hooks/useLayout';
import { SPACING } from '@src/theme/metrics';
import { Breadcrumb } from './Breadcrumb';
import type { BudgetNavigation } from './useBudgetNavigation';

const DONUT_SIZE = 228;
const LARGE_TEXT_DONUT_SIZE = 256;

interface BudgetChartCardProps {
  budget: Budget;
  listing: BudgetListing;
  navigation: BudgetNavigation;
  onSelectSlice(id: string | null): void;
  ref: Ref<View>;
}

export const BudgetChartCard = ({
  budget,
  listing,
  navigation,
  onSelectSlice,
  ref,
}: BudgetChartCardProps): ReactElement => {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const isState = navigation.scope === 'state';
  return (
    <Card ref={ref} style={styles.card}>
      {isState ? (
        <Breadcrumb
          path={navigation.path}
          focusKey={
            navigation.moveCount > 0 && navigation.selectedId === null
              ? navigation.moveCount
              : null
          }
          onGoToStep={navigation.goToStep}
        />
      ) : (
        <AppText role="heading" variant="cardTitle" isCentered>
          {t('budget.socialTitle')}
        </AppText>
      )}
      <Badge
        label={
          isState
            ? t('budget.draftLaw', { year: budget.year })
            : t('budget.socialSource', { year: budget.socialYear })
        }
        style={styles.badge}
      />
      <BudgetDonut
        listing={listing}
        selectedId={navigation.selectedId}
        onSelect={onSelectSlice}
        size={isLargeText ? LARGE_TEXT_DONUT_SIZE : DONUT_SIZE}
      />
      <TermText
        variant="caption"
        color="textSecondary"
        isCentered
        markup={
          isState
            ? t('budget.stateCaption')
            : t('budget.socialCaption', { year: budget.socialYear })
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  badge: { alignSelf: 'center' },
});
