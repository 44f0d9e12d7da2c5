import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { AppText } from '@src/components/AppText';
import { useMountProgress } from '@src/hooks/useAnimatedTarget';
import { useLayout } from '@src/hooks/useLayout';
import { SPACING } from '@src/theme/metrics';
import {
  computeBarGeometry,
  MAX_BAR_TEXT_SCALE,
  type BarRect,
} from './barGeometry';
import { DrawingLayer } from './DrawingLayer';

export interface Bar {
  id: string;
  label: string;
  value: number;
  valueLabel: string;
  color: string;
  isEmphasized: boolean;
}

interface BarShapeProps {
  rect: BarRect;
  color: string;
  progress: SharedValue<number>;
}

const BarShape = ({ rect, color, progress }: BarShapeProps): ReactElement => {
  const width = useDerivedValue(() => rect.width * progress.get());
  return (
    <RoundedRect
      x={rect.x}
      y={rect.y}
      width={width}
      height={rect.height}
      r={6}
      color={color}
    />
  );
};

/** Horizontal bars from zero, which fill the width of a card. */
export const BarChart = ({ bars }: { bars: Bar[] }): ReactElement => {
  const { t } = useTranslation();
  const { cardInnerWidth: width, fontScale, isLargeText } = useLayout();
  const progress = useMountProgress();
  const { rects, rowHeight, textHeight } = computeBarGeometry(
    bars.map(bar => bar.value),
    width,
    fontScale,
    isLargeText,
  );
  const height = rowHeight * bars.length;

  return (
    <View>
      <DrawingLayer>
        <Canvas style={{ width, height }}>
          {bars.map((bar, index) => (
            <BarShape
              key={bar.id}
              rect={rects[index]}
              color={bar.color}
              progress={progress}
            />
          ))}
        </Canvas>
      </DrawingLayer>
      {bars.map((bar, index) => (
        <View
          key={bar.id}
          accessible
          role="img"
          aria-label={t('common.labelledValue', {
            label: bar.label,
            value: bar.valueLabel,
          })}
          style={{ height: rowHeight }}
        >
          <View style={[styles.texts, { height: textHeight }]}>
            <AppText
              variant={bar.isEmphasized ? 'bodyStrong' : 'body'}
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            >
              {bar.label}
            </AppText>
            <AppText
              variant="labelStrong"
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              style={
                !isLargeText && [
                  styles.inlineValue,
                  { left: rects[index].x + rects[index].width + SPACING.sm },
                ]
              }
            >
              {bar.valueLabel}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  texts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  inlineValue: { position: 'absolute' },
});
