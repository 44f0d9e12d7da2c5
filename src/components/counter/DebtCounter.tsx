import { useFont } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { estimateDebtCents } from '@src/domain/debt/estimateDebtCents';
import type { DebtSegment } from '@src/domain/debt/types';
import { formatBillionsInWords, formatEuroCents } from '@src/format/amounts';
import type { CounterClock } from '@src/hooks/useCounterClock';
import { useLanguage } from '@src/hooks/useLanguage';
import { useLayout } from '@src/hooks/useLayout';
import { MIN_TOUCH_SIZE } from '@src/theme/metrics';
import boldFontSource from '@assets/fonts/Montserrat-Bold.ttf';
import { FigureCanvas } from './FigureCanvas';
import { REFERENCE_FONT_SIZE } from './layoutFigure';

const FREEZE_DELAY_MS = 250;

/** A finger that slides while the user reads must not end the freeze. */
const MAX_FINGER_TRAVEL = 60;

/** The height of the figure relative to its width, by line count. */
const HEIGHT_RATIOS = { 1: 0.115, 2: 0.38 };

interface DebtCounterProps {
  segments: DebtSegment[];
  clock: CounterClock;
  width: number;
  color: string;
}

/** The live figure. A long press freezes it. */
export const DebtCounter = ({
  segments,
  clock,
  width,
  color,
}: DebtCounterProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const font = useFont(boldFontSource, REFERENCE_FONT_SIZE);
  const lineCount = useLayout().isLargeText ? 2 : 1;
  const height = Math.max(
    Math.round(width * HEIGHT_RATIOS[lineCount]),
    MIN_TOUCH_SIZE,
  );

  const freezeGesture = useLongPressGesture({
    testID: 'counter-long-press',
    runOnJS: true,
    minDuration: FREEZE_DELAY_MS,
    maxDistance: MAX_FINGER_TRAVEL,
    shouldCancelWhenOutside: false,
    onActivate: clock.startFreeze,
    onFinalize: clock.endFreeze,
  });

  const debtCents = estimateDebtCents(segments, clock.displayEpochMs);
  const label = t('counter.figureLabel', {
    amount: clock.isHeld
      ? formatEuroCents(debtCents, language)
      : formatBillionsInWords(debtCents / 100, language),
  });

  useEffect(() => {
    if (clock.isHeld) {
      AccessibilityInfo.announceForAccessibility(label);
    }
  }, [clock.isHeld, label]);

  return (
    <GestureDetector gesture={freezeGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ width, height }}
        testID="debt-counter"
      >
        <View aria-hidden style={styles.canvas}>
          {font && (
            <FigureCanvas
              font={font}
              segments={segments}
              tickEpochMs={clock.tickEpochMs}
              language={language}
              lineCount={lineCount}
              width={width}
              height={height}
              color={color}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ canvas: { pointerEvents: 'none' } });
