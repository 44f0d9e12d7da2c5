import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@src/components/AppText';
import { Card } from '@src/components/Card';
import { CardHeader } from '@src/components/CardHeader';
import type { TableColumn } from '@src/components/charts/buildChartTable';
import { ChartToolbar } from '@src/components/charts/ChartToolbar';
import { LineChart } from '@src/components/charts/LineChart';
import { TableButton } from '@src/components/charts/TableButton';
import type { ChartSeries } from '@src/components/charts/types';
import { ChoiceChips } from '@src/components/ChoiceChips';
import { BILLION, formatEuroBillions } from '@src/format/amounts';
import { formatPercent } from '@src/format/numbers';
import { useDataset } from '@src/hooks/useDataset';
import { useLanguage } from '@src/hooks/useLanguage';
import { usePalette } from '@src/hooks/usePalette';
import { getAreaColor } from '@src/theme/getAreaColor';

/** Earlier quarters are fetched only for the Method page's replay. */
const FIRST_QUARTER = '2007-Q1';

const UNITS = ['euros', 'gdpShare'] as const;

type Unit = (typeof UNITS)[number];

export const DebtHistoryCard = memo((): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { records } = useDataset('debtQuarters');
  const [unit, setUnit] = useState<Unit>('euros');

  const columns = useMemo((): Record<Unit, TableColumn> => {
    const quarters = records.filter(({ quarter }) => quarter >= FIRST_QUARTER);
    return {
      euros: {
        label: t('counter.history.series'),
        points: quarters.map(({ quarter, debtEur }) => ({
          period: quarter,
          value: debtEur / BILLION,
        })),
        formatValue: billions =>
          formatEuroBillions(billions * BILLION, language),
      },
      gdpShare: {
        label: t('counter.history.gdpShare'),
        points: quarters.map(({ quarter, gdpSharePct }) => ({
          period: quarter,
          value: gdpSharePct,
        })),
        formatValue: valuePct => formatPercent(valuePct, 1, language),
      },
    };
  }, [records, language, t]);

  const seriesList = useMemo((): ChartSeries[] => {
    const { label, points } = columns[unit];
    return [
      {
        id: unit,
        label,
        points,
        color: getAreaColor(palette, 'FR'),
        appearance: 'area',
      },
    ];
  }, [columns, unit, palette]);

  return (
    <Card>
      <CardHeader title={t('counter.history.title')}>
        <ChoiceChips
          label={t('counter.history.unit')}
          options={UNITS.map(value => ({
            value,
            label: t(`counter.history.${value}`),
          }))}
          value={unit}
          onChange={setUnit}
        />
      </CardHeader>
      <LineChart
        seriesList={seriesList}
        formatValue={columns[unit].formatValue}
        height={180}
        startsAtZero
      />
      <ChartToolbar>
        <AppText variant="caption" color="textSecondary">
          {t('counter.history.caption')}
        </AppText>
        <TableButton
          title={t('counter.history.tableTitle')}
          columns={Object.values(columns)}
        />
      </ChartToolbar>
    </Card>
  );
});
