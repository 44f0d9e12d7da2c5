import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@src/hooks/useLayout';
import { SPACING } from '@src/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RoundIcon } from './RoundIcon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle: string;
  onPress(): void;
  icon?: LucideIcon;
  /** A figure at the end of the row. */
  value?: string;
  subtitleLineCount?: number;
}

export const ListRow = ({
  title,
  subtitle,
  onPress,
  icon,
  value,
  subtitleLineCount,
}: ListRowProps): ReactElement => {
  const { isLargeText } = useLayout();
  const valueText = value !== undefined && (
    <AppText variant="smallFigure">{value}</AppText>
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {icon && !isLargeText && <RoundIcon icon={icon} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={subtitleLineCount}
        >
          {subtitle}
        </AppText>
        {isLargeText && valueText}
      </View>
      {!isLargeText && (
        <>
          {valueText}
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 1 },
});
