import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@src/theme/metrics';

/** Lays badges out in a row that wraps. */
export const ChipRow = ({ style, ...viewProps }: ViewProps): ReactElement => (
  <View style={[styles.row, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
