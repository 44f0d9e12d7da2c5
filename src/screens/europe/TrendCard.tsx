import EyeOff from 'lucide-react-native/icons/eye-off';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@src/components/Card';
import { CardHeader } from '@src/components/CardHeader';
import { LineChart } from '@src/components/charts/LineChart';
import { TableButton } from '@src/components/charts/TableButton';
import type { ChartSeries } from '@src/components/charts/types';
import { Chip, CHIP_PADDING } from '@src/components/Chip';
import { ChipRow } from '@src/components/ChipRow';
import { EmptyState } from '@src/components/EmptyState';
import {
  EURO_AREAS,
  type EuroArea,
  type EuroDebtPoint,
} from '@src/domain/europe/types';
import { formatPercent } from '@src/format/numbers';
import { useLanguage } from '@src/hooks/useLanguage';
import { usePalette } from '@src/hooks/usePalette';
import { getAreaColor } from '@src/theme/getAreaColor';

const EU_REFERENCE_PCT = 60;
const CHART_HEIGHT = 232;

const APPEARANCES: Partial<Record<EuroArea, ChartSeries['appearance']>> = {
  FR: 'primary',
  EA: 'dashed',
};

export const TrendCard = ({
  points,
}: {
  points: EuroDebtPoint[];
}): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);
  const formatValue = useCallback(
    (valuePct: number) => formatPercent(valuePct, 1, language),
    [language],
  );

  const allSeries = useMemo(
    () =>
      EURO_AREAS.map(
        (area): ChartSeries => ({
          id: area,
          label: t(`europe.areas.${area}`),
          color: getAreaColor(palette, area),
          appearance: APPEARANCES[area],
          points: points
            .filter(point => point.area === area)
            .map(({ year, debtPctGdp }) => ({
              period: String(year),
              value: debtPctGdp,
            })),
        }),
      ),
    [points, palette, t],
  );
  const visibleSeries = useMemo(
    () => allSeries.filter(series => !hiddenIds.includes(series.id)),
    [allSeries, hiddenIds],
  );

  function toggleSeries(id: string): void {
    setHiddenIds(ids =>
      ids.includes(id) ? ids.filter(hiddenId => hiddenId !== id) : [...ids, id],
    );
  }

  return (
    <Card>
      <CardHeader title={t('europe.trendTitle')}>
        <TableButton
          title={t('europe.tableTitle')}
          columns={allSeries.map(series => ({ ...series, formatValue }))}
        />
      </CardHeader>
      {visibleSeries.length > 0 ? (
        <LineChart
          seriesList={visibleSeries}
          formatValue={formatValue}
          height={CHART_HEIGHT}
          referenceLine={{
            value: EU_REFERENCE_PCT,
            label: t('europe.reference', {
              value: formatPercent(EU_REFERENCE_PCT, 0, language),
            }),
            labelPosition: 'bottomRight',
          }}
        />
      ) : (
        <View style={styles.empty}>
          <EmptyState
            title={t('europe.emptyTitle')}
            body={t('europe.emptyBody')}
          />
        </View>
      )}
      <ChipRow style={styles.legend}>
        {allSeries.map(({ id, label, color }) => {
          const isVisible = !hiddenIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              aria-checked={isVisible}
              label={label}
              onPress={() => toggleSeries(id)}
              {...(isVisible
                ? { tone: 'neutral', dotColor: color }
                : { tone: 'muted', icon: EyeOff })}
            />
          );
        })}
      </ChipRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  empty: { justifyContent: 'center', minHeight: CHART_HEIGHT },
  legend: { marginVertical: -CHIP_PADDING },
});
