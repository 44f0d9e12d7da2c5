import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@src/hooks/useLayout';
import { SPACING } from '@src/theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { TermText } from './terms/TermText';

interface MetricCardProps {
  /** Term markup. */
  label: string;
  value: string;
  period: string;
  icon: LucideIcon;
}

export const MetricCard = ({
  label,
  value,
  period,
  icon,
}: MetricCardProps): ReactElement => {
  const { isSingleColumn } = useLayout();
  return (
    <Card style={[styles.card, !isSingleColumn && styles.column]}>
      <View style={styles.header}>
        <TermText
          variant="label"
          color="textSecondary"
          markup={label}
          style={styles.label}
        />
        <Icon icon={icon} size={18} />
      </View>
      <View accessible>
        <AppText variant="figure">{value}</AppText>
        <AppText variant="caption" color="textSecondary">
          {period}
        </AppText>
      </View>
    </Card>
  );
};

/** Two `MetricCard`s side by side, or stacked on a narrow screen. */
export const MetricRow = ({
  children,
}: {
  children: ReactElement[];
}): ReactElement => {
  const { isSingleColumn } = useLayout();
  return (
    <View style={[styles.group, !isSingleColumn && styles.row]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14, paddingRight: SPACING.md },
  column: { flex: 1, justifyContent: 'space-between' },
  header: { flexDirection: 'row', gap: SPACING.xs },
  label: { flex: 1 },
  group: { gap: SPACING.md },
  row: { flexDirection: 'row' },
});
