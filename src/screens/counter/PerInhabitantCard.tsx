import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Button } from '@src/components/Button';
import { Card } from '@src/components/Card';
import { estimateDebtCents } from '@src/domain/debt/estimateDebtCents';
import { computePerInhabitantCents } from '@src/domain/debt/household';
import { formatEuroCents } from '@src/format/amounts';
import type { CounterModel } from '@src/hooks/useCounterModel';
import { useLanguage } from '@src/hooks/useLanguage';
import { useLayout } from '@src/hooks/useLayout';
import { useModals } from '@src/hooks/useModals';

interface PerInhabitantCardProps {
  model: CounterModel;
  nowEpochMs: number;
}

export const PerInhabitantCard = ({
  model,
  nowEpochMs,
}: PerInhabitantCardProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openModal } = useModals();
  const { isSingleColumn } = useLayout();
  const debtCents = estimateDebtCents(model.segments, nowEpochMs);
  const perInhabitantCents = computePerInhabitantCents(
    debtCents,
    model.params.population,
  );

  return (
    <Card style={!isSingleColumn && styles.row}>
      <View accessible style={!isSingleColumn && styles.texts}>
        <AppText variant="label" color="textSecondary">
          {t('counter.perInhabitant')}
        </AppText>
        <AppText variant="mediumFigure" isTabular>
          {formatEuroCents(perInhabitantCents, language)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('counter.populationDate', { year: model.populationYear })}
        </AppText>
      </View>
      <Button
        variant="tinted"
        icon={Users}
        label={t('counter.household.button')}
        onPress={() => openModal({ name: 'household' })}
        testID="household-button"
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 14,
  },
  texts: { flex: 1 },
});
