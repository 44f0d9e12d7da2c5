import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Banner } from '@src/components/Banner';
import { Button } from '@src/components/Button';
import { TermText } from '@src/components/terms/TermText';
import { ValueRow } from '@src/components/ValueRow';
import { getNodeAncestors } from '@src/domain/budget/getNodeAncestors';
import type { Budget, BudgetNode } from '@src/domain/budget/types';
import { getLastItem } from '@src/domain/getLastItem';
import { formatShare } from '@src/format/numbers';
import { useLanguage } from '@src/hooks/useLanguage';
import { SHIPPED_DATASETS } from '@src/store/datasetDeclarations';
import { SPACING } from '@src/theme/metrics';
import {
  DetailCard,
  type SelectionProps,
  type SharedFigures,
} from './DetailCard';
import { explainAction } from './explainAction';

interface NodeDetailCardProps extends SelectionProps {
  budget: Budget;
  node: BudgetNode;
  onOpenChildren(parent: BudgetNode): void;
}

export const NodeDetailCard = ({
  budget,
  node,
  onOpenChildren,
  ...selectionProps
}: NodeDetailCardProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const ancestors = getNodeAncestors(budget, node);
  const parent = ancestors.at(-1);
  const budgetShare = formatShare(node.amountEur, budget.totalEur, language);

  function buildShareText(figures: SharedFigures): string {
    return t('budget.detail.stateShareText', {
      ...figures,
      // A label such as "Soutien" means nothing without its mission and programme.
      label: [...ancestors, node]
        .map(({ label }) => label[language])
        .join(' › '),
      share: budgetShare,
      year: budget.year,
      url: SHIPPED_DATASETS.stateBudget.url,
    });
  }

  return (
    <DetailCard
      {...selectionProps}
      buildShareText={buildShareText}
      subtitle={
        <>
          <TermText
            variant="caption"
            color="textSecondary"
            markup={t(`budget.levels.${node.level}`, { id: node.id })}
          />
          {language !== 'fr' && (
            <AppText variant="caption" color="textSecondary">
              {t('budget.detail.officialLabel', { label: node.label.fr })}
            </AppText>
          )}
        </>
      }
    >
      {parent && (
        <AppText variant="labelStrong">
          {t('budget.detail.shares', {
            parent: parent.label[language],
            parentShare: formatShare(
              node.amountEur,
              parent.amountEur,
              language,
            ),
            budgetShare,
          })}
        </AppText>
      )}
      <TermText
        markup={
          node.explanation?.[language] ??
          explainAction(node, getLastItem(ancestors), language)
        }
      />
      {node.children.length > 0 && (
        <Button
          label={t('budget.detail.seeDetail')}
          trailingIcon={ChevronRight}
          onPress={() => onOpenChildren(node)}
        />
      )}
      {node.scopeNote && (
        <Banner tone="info" icon={Info} message={node.scopeNote[language]} />
      )}
      <View style={styles.natures}>
        <AppText role="heading" variant="labelStrong">
          {t('budget.detail.natureTitle')}
        </AppText>
        {node.amountsByNature.map(({ nature, amountEur }) => (
          <ValueRow
            key={nature}
            label={t(`budget.natures.${nature}`)}
            value={formatShare(amountEur, node.amountEur, language)}
          />
        ))}
      </View>
    </DetailCard>
  );
};

const styles = StyleSheet.create({ natures: { gap: SPACING.xs } });
