import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Path,
} from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { useMountProgress } from '@src/hooks/useAnimatedTarget';
import { usePalette } from '@src/hooks/usePalette';
import type { PlottedSeries } from './lineGeometry';
import type { LineChartLayout } from './useLineGeometry';

const DASH_INTERVALS = [4, 4];
const AREA_OPACITY = 0.1;

interface LineCanvasProps {
  layout: LineChartLayout;
  referenceValue: number | undefined;
  width: number;
  height: number;
}

function getStrokeWidth({ series }: PlottedSeries): number {
  return series.appearance === 'primary' || series.appearance === 'area'
    ? 2.6
    : 1.6;
}

export const LineCanvas = memo(
  ({
    layout,
    referenceValue,
    width,
    height,
  }: LineCanvasProps): ReactElement => {
    const palette = usePalette();
    const progress = useMountProgress();
    const { geometry, plotArea, valueTicks } = layout;
    const getEndpoints = (y: number) => ({
      p1: { x: plotArea.left, y },
      p2: { x: width, y },
    });
    // The first series is drawn last, above the others.
    const stackedSeries = [...geometry.plottedSeries].reverse();

    return (
      <Canvas style={{ width, height }}>
        {valueTicks.map(({ label, y }) => (
          <Line
            key={label}
            {...getEndpoints(y)}
            color={palette.border}
            strokeWidth={1}
          />
        ))}
        {referenceValue !== undefined && (
          <Line
            {...getEndpoints(geometry.getY(referenceValue))}
            color={palette.textSecondary}
            strokeWidth={1.2}
          >
            <DashPathEffect intervals={DASH_INTERVALS} />
          </Line>
        )}
        {stackedSeries.map(plotted => (
          <Group
            key={plotted.series.id}
            color={plotted.series.color}
            opacity={progress}
          >
            {plotted.areaPath ? (
              <Path path={plotted.areaPath} opacity={AREA_OPACITY} />
            ) : null}
            {plotted.linePath !== '' && (
              <Path
                path={plotted.linePath}
                end={progress}
                style="stroke"
                strokeCap="round"
                strokeJoin="round"
                strokeWidth={getStrokeWidth(plotted)}
              >
                {plotted.series.appearance === 'dashed' && (
                  <DashPathEffect intervals={DASH_INTERVALS} />
                )}
              </Path>
            )}
            {plotted.markedPoints.map(point => (
              <Group key={point.period}>
                <Circle
                  cx={point.x}
                  cy={point.y}
                  r={5.5}
                  color={palette.surface}
                />
                <Circle cx={point.x} cy={point.y} r={3.8} />
              </Group>
            ))}
          </Group>
        ))}
      </Canvas>
    );
  },
);
