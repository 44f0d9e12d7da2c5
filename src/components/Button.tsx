import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { RADIUS, SPACING } from '@src/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'tinted' | 'link';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const Button = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  trailingIcon,
  isDisabled = false,
  accessibleName,
  style,
  testID,
}: ButtonProps): ReactElement => {
  const styles = useStyles();
  const isFilled = variant === 'filled';
  const color = isFilled ? 'onPrimary' : 'primary';
  const iconSize = variant === 'link' ? 16 : 18;
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
      testID={testID}
    >
      {icon && <Icon icon={icon} size={iconSize} color={color} />}
      <AppText
        variant={isFilled ? 'cardTitle' : 'labelStrong'}
        color={color}
        isCentered={variant !== 'link'}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon icon={trailingIcon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      borderRadius: RADIUS.button,
    },
    filled: {
      minHeight: 50,
      padding: SPACING.md,
      backgroundColor: palette.primary,
    },
    tinted: {
      paddingVertical: SPACING.sm,
      paddingHorizontal: 14,
      backgroundColor: palette.surfaceTint,
    },
    link: { gap: 6, paddingVertical: SPACING.sm },
    label: { flexShrink: 1 },
  }),
);
