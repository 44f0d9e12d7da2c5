import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Palette } from '@src/theme/palettes';

/** A chart sheet under a magnifying glass. */
export const EmptyIllustration = ({
  palette,
}: {
  palette: Palette;
}): ReactElement => (
  <Svg aria-hidden width={148} height={116} viewBox="0 0 148 116">
    <Circle cx={74} cy={58} r={56} fill={palette.surfaceTint} />
    <Rect
      x={36}
      y={20}
      width={64}
      height={76}
      rx={9}
      fill={palette.surface}
      stroke={palette.primary}
      strokeWidth={2.5}
    />
    <Path
      d="M48 35h28M48 44h18"
      stroke={palette.chartOthers}
      strokeWidth={4}
      strokeLinecap="round"
    />
    <Path
      d="M51 84V72M63 84V60"
      stroke={palette.chartSeries[0]}
      strokeWidth={7}
      strokeLinecap="round"
    />
    <Path
      d="M110 86l14 14"
      stroke={palette.primary}
      strokeWidth={8}
      strokeLinecap="round"
    />
    <Circle
      cx={96}
      cy={72}
      r={19}
      fill={palette.surface}
      stroke={palette.primary}
      strokeWidth={5}
    />
    <Circle cx={96} cy={72} r={6} fill={palette.highlight} />
    <Circle cx={14} cy={30} r={4} fill={palette.highlight} />
    <Circle cx={136} cy={34} r={3} fill={palette.chartSeries[0]} />
  </Svg>
);
