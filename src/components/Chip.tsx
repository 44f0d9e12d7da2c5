import type { ReactElement } from 'react';
import {
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACING } from '@src/theme/metrics';
import { Badge, type BadgeProps } from './Badge';
import { Touchable } from './Touchable';

/** The touch target's reach above and below the badge. A parent can take it back with a negative margin. */
export const CHIP_PADDING = SPACING.sm;

interface ChipProps
  extends Omit<BadgeProps, 'style'>,
    Pick<PressableProps, 'onPress' | 'role' | 'aria-checked'> {
  style?: StyleProp<ViewStyle>;
}

/** A badge that can be pressed. */
export const Chip = ({
  label,
  tone,
  icon,
  dotColor,
  style,
  ...pressableProps
}: ChipProps): ReactElement => (
  <Touchable style={[styles.chip, style]} {...pressableProps}>
    <Badge label={label} tone={tone} icon={icon} dotColor={dotColor} />
  </Touchable>
);

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingVertical: CHIP_PADDING },
});
