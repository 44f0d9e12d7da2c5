import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { AppText } from '@src/components/AppText';
import {
  useAnimatedTarget,
  useMountProgress,
} from '@src/hooks/useAnimatedTarget';
import {
  computeDonutGeometry,
  findSliceIndex,
  SELECTED_SCALE,
} from './donutGeometry';
import { DrawingLayer } from './DrawingLayer';

const DIMMED_OPACITY = 0.32;
const ENTRY_ROTATION = -0.6;
const ENTRY_SCALE = 0.85;

/** The centre's text must fit the hole, which does not grow with the text size. */
const MAX_CENTER_TEXT_SCALE = 1.2;

export interface DonutSlice {
  id: string;
  value: number;
  color: string;
  /** The slice's label and value, for screen readers. */
  accessibleName: string;
}

interface SlicePathProps {
  path: string;
  color: string;
  state: 'normal' | 'selected' | 'dimmed';
}

const SlicePath = ({ path, color, state }: SlicePathProps): ReactElement => {
  const opacity = useAnimatedTarget(state === 'dimmed' ? DIMMED_OPACITY : 1);
  const scale = useAnimatedTarget(state === 'selected' ? SELECTED_SCALE : 1);
  const transform = useDerivedValue(() => [{ scale: scale.get() }]);
  return (
    <Path path={path} color={color} opacity={opacity} transform={transform} />
  );
};

/** Turns and fades its slices in when it mounts. */
const Ring = ({
  size,
  children,
}: {
  size: number;
  children: ReactElement[];
}): ReactElement => {
  const progress = useMountProgress();
  const transform = useDerivedValue(() => [
    { translateX: size / 2 },
    { translateY: size / 2 },
    { rotate: (1 - progress.get()) * ENTRY_ROTATION },
    { scale: ENTRY_SCALE + (1 - ENTRY_SCALE) * progress.get() },
  ]);
  return (
    <Group opacity={progress} transform={transform}>
      {children}
    </Group>
  );
};

interface DonutChartProps {
  slices: DonutSlice[];
  selectedId: string | null;
  /** Called with null for a tap in the hole. */
  onSelect(id: string | null): void;
  size: number;
  centerValue: string;
  centerCaption: string;
}

export const DonutChart = ({
  slices,
  selectedId,
  onSelect,
  size,
  centerValue,
  centerCaption,
}: DonutChartProps): ReactElement => {
  const geometry = useMemo(
    () =>
      computeDonutGeometry(
        slices.map(slice => slice.value),
        size,
      ),
    [slices, size],
  );

  const tapGesture = useTapGesture({
    testID: 'donut-tap',
    runOnJS: true,
    maxDistance: 10,
    onActivate: ({ x, y }) => {
      const index = findSliceIndex(geometry, x - size / 2, y - size / 2);
      onSelect(index === null ? null : slices[index].id);
    },
  });

  function getSliceState(id: string): SlicePathProps['state'] {
    if (selectedId === null) {
      return 'normal';
    }
    return id === selectedId ? 'selected' : 'dimmed';
  }

  return (
    <View
      style={[styles.chart, { width: size, height: size }]}
      testID="donut-chart"
    >
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.center}>
          <DrawingLayer>
            <Canvas style={{ width: size, height: size }}>
              <Ring key={slices[0].id} size={size}>
                {slices.map(({ id, color }, index) => (
                  <SlicePath
                    key={id}
                    path={geometry.slices[index].path}
                    color={color}
                    state={getSliceState(id)}
                  />
                ))}
              </Ring>
            </Canvas>
          </DrawingLayer>
          <View accessible style={{ width: geometry.innerRadius * 1.85 }}>
            <AppText
              variant="donutFigure"
              isCentered
              maxFontSizeMultiplier={MAX_CENTER_TEXT_SCALE}
            >
              {centerValue}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={MAX_CENTER_TEXT_SCALE}
            >
              {centerCaption}
            </AppText>
          </View>
        </View>
      </GestureDetector>
      {slices.map(({ id, accessibleName }, index) => {
        const { centroid, innerSquareSize } = geometry.slices[index];
        // Screen readers skip an element without area.
        const side = Math.max(innerSquareSize, 2);
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={accessibleName}
            onPress={() => onSelect(id)}
            style={[
              styles.sliceElement,
              {
                left: (size - side) / 2 + centroid.x,
                top: (size - side) / 2 + centroid.y,
                width: side,
                height: side,
              },
            ]}
            testID="donut-slice"
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sliceElement: { position: 'absolute' },
});
