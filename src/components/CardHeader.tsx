import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@src/theme/metrics';
import { TermText } from './terms/TermText';

interface CardHeaderProps {
  /** Term markup. */
  title: string;
  /** Stands at the right of the title, or under it when the row is too narrow. */
  children?: ReactNode;
}

export const CardHeader = ({
  title,
  children,
}: CardHeaderProps): ReactElement => (
  <View style={styles.row}>
    <TermText
      role="heading"
      variant="cardTitle"
      markup={title}
      style={styles.title}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
