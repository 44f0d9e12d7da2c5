import {
  computeLineGeometry,
  computeValueAxis,
  findCursorPoint,
  getReadoutEntries,
} from './lineGeometry';

const PLOT_AREA = { left: 0, right: 300, top: 0, bottom: 100 };

function createSeries(valuesByPeriod, id = 'series') {
  const points = Object.entries(valuesByPeriod).map(([period, value]) => ({
    period,
    value,
  }));
  return { id, label: id, color: 'blue', points };
}

function computeGeometry(...seriesList) {
  return computeLineGeometry(
    seriesList,
    computeValueAxis(seriesList, []),
    PLOT_AREA,
    5,
  );
}

function countSubpaths(valuesByPeriod) {
  return (
    computeGeometry(
      createSeries(valuesByPeriod),
    ).plottedSeries[0].linePath.split('M').length - 1
  );
}

it('spans the plot area', () => {
  const [first, last] = computeGeometry(createSeries({ 2007: 0, 2008: 10 }))
    .plottedSeries[0].points;

  expect([first.x, first.y, last.x, last.y]).toEqual([0, 100, 300, 0]);
});

it.each([
  ['year', { 2007: 1, 2008: 2, 2010: 3, 2011: 4 }],
  ['quarter', { '2026-Q1': 1, '2026-Q2': 2, '2026-Q4': 3, '2027-Q1': 4 }],
  ['month', { '2026-01': 1, '2026-02': 2, '2026-04': 3, '2026-05': 4 }],
])('leaves a gap at a missing %s', (_name, valuesByPeriod) => {
  expect(countSubpaths(valuesByPeriod)).toBe(2);
});

it('joins daily values across a holiday', () => {
  expect(countSubpaths({ '2026-12-23': 1, '2026-12-28': 2 })).toBe(1);
});

it('marks a single point in the middle of the plot', () => {
  const [plotted] = computeGeometry(createSeries({ 2025: 3 })).plottedSeries;

  expect(plotted.linePath).toBe('');
  expect(plotted.markedPoints).toMatchObject([{ x: 150, y: 50 }]);
});

it('extends the axis to negative values and to a reference line', () => {
  expect(
    computeValueAxis([createSeries({ 2020: -0.6, 2021: 1 })], [5]).domain,
  ).toEqual([-1, 5]);
});

it('starts the yearly ticks at the first year', () => {
  const { timeTicks } = computeGeometry(createSeries({ 2007: 1, 2025: 2 }));

  expect(timeTicks.map(tick => tick.year)).toEqual([
    2007, 2011, 2015, 2019, 2023,
  ]);
});

it('reads a monthly average beside a daily value of that month', () => {
  const geometry = computeGeometry(
    createSeries({ '2026-10': 4, '2026-11': 5 }),
    createSeries({ '2026-10-01': 3, '2026-11-30': 3 }),
  );
  const entries = getReadoutEntries(geometry, findCursorPoint(geometry, 300));

  expect(entries.map(({ point }) => point.period)).toEqual([
    '2026-11',
    '2026-11-30',
  ]);
});

it('leaves a series out of the readout where it has no value', () => {
  const geometry = computeGeometry(
    createSeries({ 2024: 1, 2025: 2 }, 'full'),
    createSeries({ 2024: 3 }, 'short'),
  );
  const entries = getReadoutEntries(geometry, findCursorPoint(geometry, 300));

  expect(entries.map(({ series }) => series.id)).toEqual(['full']);
});
