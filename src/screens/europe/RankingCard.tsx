import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@src/components/Badge';
import { Card } from '@src/components/Card';
import { CardHeader } from '@src/components/CardHeader';
import { BarChart, type Bar } from '@src/components/charts/BarChart';
import type { EuroDebtPoint } from '@src/domain/europe/types';
import { formatPercent } from '@src/format/numbers';
import { useLanguage } from '@src/hooks/useLanguage';
import { usePalette } from '@src/hooks/usePalette';
import { getAreaColor } from '@src/theme/getAreaColor';

interface RankingCardProps {
  points: EuroDebtPoint[];
  /** The latest year that all five areas have. */
  year: number;
}

export const RankingCard = ({
  points,
  year,
}: RankingCardProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const bars = points
    .filter(point => point.year === year)
    .sort((first, second) => second.debtPctGdp - first.debtPctGdp)
    .map(
      ({ area, debtPctGdp }): Bar => ({
        id: area,
        label: t(`europe.areas.${area}`),
        value: debtPctGdp,
        valueLabel: formatPercent(debtPctGdp, 1, language),
        color: getAreaColor(palette, area),
        isEmphasized: area === 'FR',
      }),
    );

  return (
    <Card>
      <CardHeader title={t('europe.latestTitle')}>
        <Badge label={String(year)} />
      </CardHeader>
      <BarChart bars={bars} />
    </Card>
  );
};
