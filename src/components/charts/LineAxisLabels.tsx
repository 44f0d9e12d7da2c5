import { memo, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { AppText } from '@src/components/AppText';
import { formatShortMonth } from '@src/format/dates';
import { useLanguage } from '@src/hooks/useLanguage';
import { SPACING } from '@src/theme/metrics';
import type { ReferenceLine } from './types';
import { MAX_AXIS_TEXT_SCALE, type LineChartLayout } from './useLineGeometry';

const AxisLabel = ({
  text,
  position,
}: {
  text: string;
  position: TextStyle;
}): ReactElement => (
  <AppText
    variant="micro"
    color="textSecondary"
    maxFontSizeMultiplier={MAX_AXIS_TEXT_SCALE}
    style={[styles.label, position]}
  >
    {text}
  </AppText>
);

interface LineAxisLabelsProps {
  layout: LineChartLayout;
  referenceLine: ReferenceLine | undefined;
}

function getReferenceLabelPosition(
  layout: LineChartLayout,
  referenceLine: ReferenceLine,
): TextStyle {
  const y = layout.geometry.getY(referenceLine.value);
  return referenceLine.labelPosition === 'topLeft'
    ? { left: layout.plotArea.left, top: y - layout.labelHeight }
    : { right: 0, top: y + SPACING.xs };
}

/** Native text over the canvas, so that it follows the system text size. */
export const LineAxisLabels = memo(
  ({ layout, referenceLine }: LineAxisLabelsProps): ReactElement => {
    const language = useLanguage();
    const { geometry, plotArea, valueTicks, labelHeight, timeLabelWidth } =
      layout;
    return (
      <>
        {valueTicks.map(({ label, y }) => (
          <AxisLabel
            key={label}
            text={label}
            position={{ left: 0, top: y - labelHeight / 2 }}
          />
        ))}
        {geometry.timeTicks.map(({ x, year, monthIndex, epochMs }) => (
          <AxisLabel
            key={epochMs}
            text={
              monthIndex === 0
                ? String(year)
                : formatShortMonth(monthIndex, language)
            }
            position={{
              left: x - timeLabelWidth / 2,
              top: plotArea.bottom + SPACING.sm,
              width: timeLabelWidth,
              textAlign: 'center',
            }}
          />
        ))}
        {referenceLine && (
          <AxisLabel
            text={referenceLine.label}
            position={getReferenceLabelPosition(layout, referenceLine)}
          />
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({ label: { position: 'absolute' } });
