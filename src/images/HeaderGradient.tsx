import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Palette } from '@src/theme/palettes';

/** The blue gradient, stretched over the parent. */
export const HeaderGradient = ({
  palette,
}: {
  palette: Palette;
}): ReactElement => {
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: palette.headerBottom },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.headerTop} />
            <Stop offset="1" stopColor={palette.headerBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};
