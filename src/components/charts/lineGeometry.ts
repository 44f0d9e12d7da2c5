import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { getLastItem } from '@src/domain/getLastItem';
import {
  computeTimeTicks,
  getMonthStartEpochMs,
  getPeriodPosition,
  type PeriodPosition,
  type TimeTick,
} from './timeAxis';
import type { ChartPoint, ChartSeries } from './types';

const VALUE_TICK_COUNT = 4;

/** A point stands for the time within this share of its step: half, plus the odd day. */
const READOUT_REACH = 0.55;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface PlottedPoint extends ChartPoint, PeriodPosition {
  x: number;
  y: number;
}

export interface PlottedSeries {
  series: ChartSeries;
  points: PlottedPoint[];
  linePath: string;
  /** Null unless the series has the appearance `area`. */
  areaPath: string | null;
  /** The last point, and each point that no line reaches. */
  markedPoints: PlottedPoint[];
}

export interface ValueAxis {
  domain: [number, number];
  ticks: number[];
}

export interface LineGeometry {
  plottedSeries: PlottedSeries[];
  timeTicks: (TimeTick & { x: number })[];
  getY(value: number): number;
}

export interface ReadoutEntry {
  series: ChartSeries;
  point: PlottedPoint;
}

/** A round range that holds every point and each of `includedValues`. */
export function computeValueAxis(
  seriesList: ChartSeries[],
  includedValues: number[],
): ValueAxis {
  let min = Math.min(...includedValues);
  let max = Math.max(...includedValues);
  for (const { points } of seriesList) {
    for (const { value } of points) {
      min = Math.min(min, value);
      max = Math.max(max, value);
    }
  }
  const padding = min === max ? 1 : 0;
  // Rounding to half a tick step wastes less height than rounding to a whole one.
  const scale = scaleLinear()
    .domain([min - padding, max + padding])
    .nice(2 * VALUE_TICK_COUNT);
  const [start, end] = scale.domain();
  return { domain: [start, end], ticks: scale.ticks(VALUE_TICK_COUNT) };
}

function splitAtGaps(points: PlottedPoint[]): PlottedPoint[][] {
  const runs: PlottedPoint[][] = [];
  points.forEach((point, index) => {
    if (
      index === 0 ||
      point.epochMs - points[index - 1].epochMs > point.maxStepMs
    ) {
      runs.push([]);
    }
    getLastItem(runs).push(point);
  });
  return runs;
}

function plotSeries(
  series: ChartSeries,
  points: PlottedPoint[],
  baselineY: number,
): PlottedSeries {
  const getX = (point: PlottedPoint) => point.x;
  const getY = (point: PlottedPoint) => point.y;
  const runs = splitAtGaps(points);
  const drawnRuns = runs.filter(run => run.length > 1);
  return {
    series,
    points,
    linePath: drawnRuns.map(run => line(getX, getY)(run)).join(''),
    areaPath:
      series.appearance === 'area'
        ? drawnRuns.map(run => area(getX, baselineY, getY)(run)).join('')
        : null,
    markedPoints: runs
      .filter((run, index) => run.length === 1 || index === runs.length - 1)
      .map(getLastItem),
  };
}

/** `seriesList` must hold at least one series, and each series at least one point. */
export function computeLineGeometry(
  seriesList: ChartSeries[],
  valueAxis: ValueAxis,
  plotArea: PlotArea,
  maxTimeTickCount: number,
): LineGeometry {
  const getEpochMs = (point: ChartPoint) =>
    getPeriodPosition(point.period).epochMs;
  const startEpochMs = getMonthStartEpochMs(
    Math.min(...seriesList.map(({ points }) => getEpochMs(points[0]))),
  );
  const endEpochMs = Math.max(
    ...seriesList.map(({ points }) => getEpochMs(getLastItem(points))),
  );
  const scaleX = scaleLinear(
    [startEpochMs, endEpochMs],
    [plotArea.left, plotArea.right],
  );
  const scaleY = scaleLinear(valueAxis.domain, [plotArea.bottom, plotArea.top]);

  function plotPoint({ period, value }: ChartPoint): PlottedPoint {
    const { epochMs, maxStepMs } = getPeriodPosition(period);
    return {
      period,
      value,
      epochMs,
      maxStepMs,
      x: scaleX(epochMs),
      y: scaleY(value),
    };
  }

  return {
    plottedSeries: seriesList.map(series =>
      plotSeries(series, series.points.map(plotPoint), plotArea.bottom),
    ),
    timeTicks: computeTimeTicks(startEpochMs, endEpochMs, maxTimeTickCount).map(
      tick => ({
        ...tick,
        x: scaleX(tick.epochMs),
      }),
    ),
    getY: scaleY,
  };
}

function findNearestPoint(points: PlottedPoint[], x: number): PlottedPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

/** The point of any series that is nearest to `x`. */
export function findCursorPoint(
  { plottedSeries }: LineGeometry,
  x: number,
): PlottedPoint {
  return findNearestPoint(
    plottedSeries.map(({ points }) => findNearestPoint(points, x)),
    x,
  );
}

/** Each series' value at `cursorPoint`. A series with no observation there is left out. */
export function getReadoutEntries(
  { plottedSeries }: LineGeometry,
  cursorPoint: PlottedPoint,
): ReadoutEntry[] {
  return plottedSeries
    .map(({ series, points }) => ({
      series,
      point: findNearestPoint(points, cursorPoint.x),
    }))
    .filter(
      ({ point }) =>
        Math.abs(point.epochMs - cursorPoint.epochMs) <=
        point.maxStepMs * READOUT_REACH,
    );
}
