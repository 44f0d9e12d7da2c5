import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Palette } from '@src/theme/palettes';

const WIDTH = 390;
const HEIGHT = 240;
const WAVE_COUNT = 18;

/** A fan of curves that narrows at the left edge and spreads to the right. */
function buildWavePath(): string {
  return Array.from({ length: WAVE_COUNT }, (_, index) => {
    const start = `M0 ${150 + index * 2}`;
    const firstControl = `90 ${250 - index * 2}`;
    const secondControl = `230 ${-10 + index * 9}`;
    const end = `${WIDTH} ${14 + index * 7}`;
    return `${start} C${firstControl} ${secondControl} ${end}`;
  }).join(' ');
}

const WAVE_PATH = buildWavePath();

/** The blue gradient with its wave lines, stretched over the parent. */
export const HeaderArtwork = ({
  palette,
}: {
  palette: Palette;
}): ReactElement => {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.headerTop} />
          <Stop offset="1" stopColor={palette.headerBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
      <Path
        d={WAVE_PATH}
        fill="none"
        stroke={palette.onHeader}
        strokeOpacity={0.11}
        strokeWidth={0.7}
      />
    </Svg>
  );
};
