import Check from 'lucide-react-native/icons/check';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Icon } from '@src/components/Icon';
import type { ChoiceProps } from '@src/components/SegmentedControl';
import { Touchable } from '@src/components/Touchable';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@src/theme/metrics';
import { TextCard } from './TextCard';

interface RadioCardProps<Value extends string> extends ChoiceProps<Value> {
  icon: LucideIcon;
}

export function RadioCard<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: RadioCardProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <TextCard icon={icon} title={label}>
      <View role="radiogroup" aria-label={label}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.row, isSelected && styles.selectedRow]}
            >
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'primary' : 'text'}
                style={styles.label}
              >
                {option.label}
              </AppText>
              {isSelected && <Icon icon={Check} />}
            </Touchable>
          );
        })}
      </View>
    </TextCard>
  );
}

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: SPACING.md,
      borderRadius: RADIUS.button,
    },
    selectedRow: { backgroundColor: palette.surfaceTint },
    label: { flex: 1 },
  }),
);
