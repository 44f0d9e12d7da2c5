import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '@src/theme/metrics';

/** The screen's margins, and a centred column on a tablet. */
export const Column = ({ style, ...viewProps }: ViewProps): ReactElement => (
  <View style={[styles.column, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
});
