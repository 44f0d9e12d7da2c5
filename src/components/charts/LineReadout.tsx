import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { ColorDot } from '@src/components/ColorDot';
import { formatPeriod } from '@src/format/dates';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { useLanguage } from '@src/hooks/useLanguage';
import { RADIUS, SPACING } from '@src/theme/metrics';
import { getReadoutEntries, type PlottedPoint } from './lineGeometry';
import type { ValueFormatter } from './types';
import { MAX_AXIS_TEXT_SCALE, type LineChartLayout } from './useLineGeometry';

const DOT_SIZE = 12;

interface LineReadoutProps {
  layout: LineChartLayout;
  cursorPoint: PlottedPoint;
  formatValue: ValueFormatter;
}

/** The cursor, and a box with each series' value on the side away from the finger. */
export const LineReadout = ({
  layout,
  cursorPoint,
  formatValue,
}: LineReadoutProps): ReactElement => {
  const styles = useStyles();
  const language = useLanguage();
  const { left, right, top, bottom } = layout.plotArea;
  const entries = getReadoutEntries(layout.geometry, cursorPoint);
  const isCursorOnLeft = cursorPoint.x < (left + right) / 2;

  return (
    <>
      <View
        style={[
          styles.cursor,
          { left: cursorPoint.x, top, height: bottom - top },
        ]}
      />
      {entries.map(({ series, point }) => (
        <View
          key={series.id}
          style={[
            styles.dot,
            { left: point.x, top: point.y, backgroundColor: series.color },
          ]}
        />
      ))}
      <View
        style={[styles.box, isCursorOnLeft ? styles.rightBox : styles.leftBox]}
        testID="chart-readout"
      >
        {entries.map(({ series, point }, index) => (
          <Fragment key={series.id}>
            {point.period !== entries[index - 1]?.point.period && (
              <AppText
                variant="micro"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_AXIS_TEXT_SCALE}
              >
                {formatPeriod(point.period, language)}
              </AppText>
            )}
            <View style={styles.entry}>
              <ColorDot color={series.color} />
              {layout.geometry.plottedSeries.length > 1 && (
                <AppText
                  variant="micro"
                  maxFontSizeMultiplier={MAX_AXIS_TEXT_SCALE}
                  style={styles.seriesLabel}
                >
                  {series.label}
                </AppText>
              )}
              <AppText
                variant="captionStrong"
                isTabular
                maxFontSizeMultiplier={MAX_AXIS_TEXT_SCALE}
              >
                {formatValue(point.value)}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
    </>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    cursor: {
      position: 'absolute',
      width: 1,
      backgroundColor: palette.textSecondary,
    },
    dot: {
      position: 'absolute',
      width: DOT_SIZE,
      height: DOT_SIZE,
      margin: -DOT_SIZE / 2,
      borderRadius: DOT_SIZE / 2,
      borderWidth: 2,
      borderColor: palette.surface,
    },
    box: {
      position: 'absolute',
      top: 0,
      padding: SPACING.sm,
      borderRadius: RADIUS.button,
      backgroundColor: palette.surfaceTint,
      boxShadow: `0 2px 8px ${palette.shadow}`,
    },
    leftBox: { left: 0 },
    rightBox: { right: 0 },
    entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    seriesLabel: { flexGrow: 1 },
  }),
);
