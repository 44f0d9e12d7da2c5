import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '@src/hooks/createThemedStyles';

const HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  color: string;
}

/** Decorative: the figure beside it carries the value. */
export const ProgressBar = ({
  ratio,
  color,
}: ProgressBarProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${ratio * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    track: {
      flexGrow: 1,
      height: HEIGHT,
      borderRadius: HEIGHT / 2,
      backgroundColor: palette.surfaceTint,
    },
    fill: { minWidth: 3, height: HEIGHT, borderRadius: HEIGHT / 2 },
  }),
);
