import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@src/hooks/usePalette';
import { MIN_TOUCH_SIZE, RADIUS } from '@src/theme/metrics';
import type { ColorToken } from '@src/theme/palettes';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  header: { background: 'headerButton', foreground: 'onHeader' },
  back: { background: 'onHeader', foreground: 'headerTop' },
  tinted: { background: 'surfaceTint', foreground: 'primary' },
  filled: { background: 'primary', foreground: 'onPrimary' },
  plain: { background: 'surface', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant: keyof typeof VARIANTS;
  size?: number;
  isDisabled?: boolean;
  testID?: string;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant,
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
  testID,
}: IconButtonProps): ReactElement => {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: palette[background] },
      ]}
      testID={testID}
    >
      <Icon icon={icon} size={Math.round(size * 0.45)} color={foreground} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
});
