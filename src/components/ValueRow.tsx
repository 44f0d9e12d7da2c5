import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@src/hooks/useLayout';
import { SPACING } from '@src/theme/metrics';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
}

/** A label and its value, which a screen reader reads as one element. */
export const ValueRow = ({ label, value }: ValueRowProps): ReactElement => {
  const { isLargeText } = useLayout();
  return (
    <View accessible style={!isLargeText && styles.row}>
      <AppText
        variant="label"
        color="textSecondary"
        style={!isLargeText && styles.label}
      >
        {label}
      </AppText>
      <AppText variant="labelStrong" style={!isLargeText && styles.value}>
        {value}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  value: { maxWidth: '68%', textAlign: 'right' },
});
