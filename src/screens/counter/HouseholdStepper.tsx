import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { IconButton } from '@src/components/IconButton';
import {
  MAX_HOUSEHOLD_SIZE,
  MIN_HOUSEHOLD_SIZE,
} from '@src/domain/debt/household';
import { SPACING } from '@src/theme/metrics';

const BUTTON_SIZE = 54;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HouseholdStepperProps {
  size: number;
  /** The formatted share, which a screen reader gives with each new size. */
  amount: string;
  onChange(size: number): void;
}

export const HouseholdStepper = ({
  size,
  amount,
  onChange,
}: HouseholdStepperProps): ReactElement => {
  const { t } = useTranslation();
  const unit = t('counter.household.people', { count: size });

  function changeSize(step: number): void {
    onChange(
      Math.min(Math.max(size + step, MIN_HOUSEHOLD_SIZE), MAX_HOUSEHOLD_SIZE),
    );
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label={t('counter.household.decrement')}
        variant="tinted"
        size={BUTTON_SIZE}
        isDisabled={size <= MIN_HOUSEHOLD_SIZE}
        onPress={() => changeSize(-1)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-label={t('counter.household.sizeLabel')}
        aria-valuemin={MIN_HOUSEHOLD_SIZE}
        aria-valuemax={MAX_HOUSEHOLD_SIZE}
        aria-valuenow={size}
        aria-valuetext={`${size} ${unit}, ${amount}`}
        onAccessibilityAction={event =>
          changeSize(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={styles.value}
      >
        <AppText variant="largeFigure" isCentered isTabular>
          {size}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {unit}
        </AppText>
      </View>
      <IconButton
        icon={Plus}
        label={t('counter.household.increment')}
        variant="filled"
        size={BUTTON_SIZE}
        isDisabled={size >= MAX_HOUSEHOLD_SIZE}
        onPress={() => changeSize(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  value: { flexShrink: 1, minWidth: 104 },
});
