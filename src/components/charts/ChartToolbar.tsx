import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@src/theme/metrics';

/** A row of controls or captions at both ends, which wraps when it is too narrow. */
export const ChartToolbar = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.lg,
  },
});
