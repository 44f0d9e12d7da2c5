import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '@src/hooks/createThemedStyles';

interface ScrimProps {
  opacity: SharedValue<number>;
  onPress(): void;
}

/** Dims the screen under a surface. Screen readers use that surface's close button instead. */
export const Scrim = ({ opacity, onPress }: ScrimProps): ReactElement => {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden style={[styles.scrim, animatedStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} style={styles.target} />
    </Animated.View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
    target: { flex: 1 },
  }),
);
