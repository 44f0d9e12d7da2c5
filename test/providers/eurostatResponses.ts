import type { PublicFinanceYear } from '@src/domain/debt/types';
import type { EuroDebtPoint } from '@src/domain/europe/types';

interface Cell {
  item: string;
  geo: string;
  year: number;
  value: number;
}

function indexCodes(codes: (string | number)[]): Record<string, number> {
  return Object.fromEntries(
    [...new Set(codes)].sort().map((code, index) => [code, index]),
  );
}

function buildDataset(unit: string, cells: Cell[]): string {
  const indexes = {
    freq: indexCodes(['A']),
    unit: indexCodes([unit]),
    sector: indexCodes(['S13']),
    na_item: indexCodes(cells.map(cell => cell.item)),
    geo: indexCodes(cells.map(cell => cell.geo)),
    time: indexCodes(cells.map(cell => cell.year)),
  };
  const geoCount = Object.keys(indexes.geo).length;
  const yearCount = Object.keys(indexes.time).length;
  return JSON.stringify({
    version: '2.0',
    class: 'dataset',
    value: Object.fromEntries(
      cells.map(({ item, geo, year, value }) => [
        (indexes.na_item[item] * geoCount + indexes.geo[geo]) * yearCount +
          indexes.time[year],
        value,
      ]),
    ),
    id: Object.keys(indexes),
    size: Object.values(indexes).map(index => Object.keys(index).length),
    dimension: Object.fromEntries(
      Object.entries(indexes).map(([name, index]) => [
        name,
        { category: { index } },
      ]),
    ),
  });
}

export function buildPublicFinancesBody(
  years: PublicFinanceYear[],
  unit = 'MIO_EUR',
): string {
  return buildDataset(
    unit,
    years.flatMap(({ year, interestEur, balanceEur }) => [
      { item: 'D41PAY', geo: 'FR', year, value: interestEur / 1e6 },
      { item: 'B9', geo: 'FR', year, value: balanceEur / 1e6 },
    ]),
  );
}

export function buildEuroDebtBody(
  points: EuroDebtPoint[],
  unit = 'PC_GDP',
): string {
  return buildDataset(
    unit,
    points.map(({ area, year, debtPctGdp }) => ({
      item: 'GD',
      geo: area === 'EA' ? 'EA21' : area,
      year,
      value: debtPctGdp,
    })),
  );
}
