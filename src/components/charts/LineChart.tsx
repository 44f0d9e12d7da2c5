import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatDecimal } from '@src/format/numbers';
import { useLanguage } from '@src/hooks/useLanguage';
import { useLayout } from '@src/hooks/useLayout';
import { describeSeries } from './describeSeries';
import { DrawingLayer } from './DrawingLayer';
import { LineAxisLabels } from './LineAxisLabels';
import { LineCanvas } from './LineCanvas';
import { LineReadout } from './LineReadout';
import type { ChartSeries, ReferenceLine, ValueFormatter } from './types';
import { useChartCursor } from './useChartCursor';
import { useLineGeometry } from './useLineGeometry';

interface LineChartProps {
  /** At least one series, each with at least one point. Keep the array's identity stable. */
  seriesList: ChartSeries[];
  formatValue: ValueFormatter;
  height: number;
  referenceLine?: ReferenceLine;
  startsAtZero?: boolean;
}

/** Fills the width of a card. */
export const LineChart = ({
  seriesList,
  formatValue,
  height,
  referenceLine,
  startsAtZero = false,
}: LineChartProps): ReactElement => {
  const language = useLanguage();
  const width = useLayout().cardInnerWidth;
  const formatTick = useCallback(
    (value: number, fractionDigits: number) =>
      formatDecimal(value, fractionDigits, language),
    [language],
  );
  const includedValue = startsAtZero ? 0 : referenceLine?.value;
  const layout = useLineGeometry({
    seriesList,
    width,
    height,
    includedValue,
    formatTick,
  });
  const { cursorPoint, gesture } = useChartCursor(layout.geometry);
  const summaries = useMemo(
    () =>
      seriesList.map(series => describeSeries(series, formatValue, language)),
    [seriesList, formatValue, language],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ width, height }} testID="line-chart">
        <DrawingLayer>
          <LineCanvas
            layout={layout}
            referenceValue={referenceLine?.value}
            width={width}
            height={height}
          />
          <LineAxisLabels layout={layout} referenceLine={referenceLine} />
          {cursorPoint && (
            <LineReadout
              layout={layout}
              cursorPoint={cursorPoint}
              formatValue={formatValue}
            />
          )}
        </DrawingLayer>
        {summaries.map(summary => (
          <View
            key={summary}
            accessible
            role="img"
            aria-label={summary}
            style={styles.seriesElement}
          />
        ))}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  seriesElement: { flex: 1 },
});
