import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent, and is hidden from screen readers and from touches, which native elements handle. */
export const DrawingLayer = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <View aria-hidden style={styles.layer}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
