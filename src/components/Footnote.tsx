import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@src/theme/metrics';
import { TermText } from './terms/TermText';

/** A note between cards. */
export const Footnote = ({ markup }: { markup: string }): ReactElement => (
  <TermText
    variant="caption"
    color="textSecondary"
    markup={markup}
    style={styles.note}
  />
);

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
