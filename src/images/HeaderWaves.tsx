import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const WIDTH = 390;
const HEIGHT = 320;
const WAVE_COUNT = 18;

/** How much of the drawing lies in the header bar; the rest continues below it. */
const BAR_PART_HEIGHT = 64;

/** A fan of curves that narrows at the left edge and spreads to the right. */
function buildWavePath(): string {
  return Array.from({ length: WAVE_COUNT }, (_, index) => {
    const start = `M0 ${190 + index * 2}`;
    const firstControl = `90 ${300 - index * 2}`;
    const secondControl = `210 ${-20 + index * 9}`;
    const end = `${WIDTH} ${10 + index * 7}`;
    return `${start} C${firstControl} ${secondControl} ${end}`;
  }).join(' ');
}

const WAVE_PATH = buildWavePath();

interface HeaderWavesProps {
  color: string;
  /** The two parts join where the header bar meets the content. */
  part: 'bar' | 'content';
}

/** Fine wave lines over the parent. */
export const HeaderWaves = ({
  color,
  part,
}: HeaderWavesProps): ReactElement => (
  <View aria-hidden style={styles.clip}>
    <View style={[styles.drawing, styles[part]]}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path
          d={WAVE_PATH}
          fill="none"
          stroke={color}
          strokeOpacity={0.11}
          strokeWidth={0.7}
        />
      </Svg>
    </View>
  </View>
);

const styles = StyleSheet.create({
  clip: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  drawing: { position: 'absolute', left: 0, right: 0 },
  bar: { bottom: BAR_PART_HEIGHT - HEIGHT },
  content: { top: -BAR_PART_HEIGHT },
});
