import { useMemo } from 'react';
import { useLayout } from '@src/hooks/useLayout';
import {
  computeLineGeometry,
  computeValueAxis,
  type LineGeometry,
  type PlotArea,
} from './lineGeometry';
import type { ChartSeries } from './types';

/** Axis labels share a fixed width with the plot; the table view has full-size text. */
export const MAX_AXIS_TEXT_SCALE = 1.4;

/** Estimates for the `micro` text variant at 100 %. */
const CHARACTER_WIDTH = 6.6;
const LABEL_HEIGHT = 15;
const TIME_LABEL_WIDTH = 44;

/** Room for the dot of the last point. */
const DOT_MARGIN = 8;

export interface LineChartLayout {
  geometry: LineGeometry;
  plotArea: PlotArea;
  valueTicks: { label: string; y: number }[];
  labelHeight: number;
  timeLabelWidth: number;
}

interface LineChartLayoutOptions {
  seriesList: ChartSeries[];
  width: number;
  height: number;
  /** A value that the axis must reach, such as 0 or a reference line. */
  includedValue: number | undefined;
  formatTick(value: number, fractionDigits: number): string;
}

function countFractionDigits(values: number[]): number {
  return Math.max(
    ...values.map(value => (String(value).split('.')[1] ?? '').length),
  );
}

export function useLineGeometry({
  seriesList,
  width,
  height,
  includedValue,
  formatTick,
}: LineChartLayoutOptions): LineChartLayout {
  const textScale = Math.min(useLayout().fontScale, MAX_AXIS_TEXT_SCALE);

  return useMemo(() => {
    const valueAxis = computeValueAxis(
      seriesList,
      includedValue === undefined ? [] : [includedValue],
    );
    const fractionDigits = countFractionDigits(valueAxis.ticks);
    const labels = valueAxis.ticks.map(value =>
      formatTick(value, fractionDigits),
    );
    const labelWidth =
      Math.max(...labels.map(label => label.length)) *
      CHARACTER_WIDTH *
      textScale;
    const labelHeight = LABEL_HEIGHT * textScale;
    const timeLabelWidth = TIME_LABEL_WIDTH * textScale;
    const plotArea = {
      left: labelWidth + DOT_MARGIN,
      right: width - DOT_MARGIN,
      top: labelHeight,
      bottom: height - labelHeight - DOT_MARGIN,
    };
    const maxTimeTickCount = Math.floor(
      (plotArea.right - plotArea.left) / timeLabelWidth,
    );
    const geometry = computeLineGeometry(
      seriesList,
      valueAxis,
      plotArea,
      maxTimeTickCount,
    );
    const valueTicks = valueAxis.ticks.map((value, index) => ({
      label: labels[index],
      y: geometry.getY(value),
    }));
    return { geometry, plotArea, valueTicks, labelHeight, timeLabelWidth };
  }, [seriesList, width, height, includedValue, formatTick, textScale]);
}
