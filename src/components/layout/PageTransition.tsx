import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { useModalProgress } from '@src/hooks/useAnimatedTarget';

const SLIDE_DISTANCE = 48;

/** Covers the screen, and slides in and out with its modal. */
export const PageTransition = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const styles = useStyles();
  const progress = useModalProgress();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return (
    <Animated.View style={[styles.page, animatedStyle]}>
      {children}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({ page: { flex: 1, backgroundColor: palette.background } }),
);
