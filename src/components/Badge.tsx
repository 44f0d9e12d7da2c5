import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@src/hooks/usePalette';
import { SPACING } from '@src/theme/metrics';
import type { ColorToken } from '@src/theme/palettes';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';

const TONES = {
  primary: { background: 'surfaceTint', foreground: 'primary' },
  neutral: { background: 'surfaceTint', foreground: 'text' },
  muted: { background: 'background', foreground: 'textSecondary' },
  plain: { background: 'surface', foreground: 'textSecondary' },
  warning: { background: 'warningSurface', foreground: 'warningText' },
  header: { background: 'headerWell', foreground: 'onHeader' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type BadgeTone = keyof typeof TONES;

export interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: LucideIcon;
  dotColor?: string;
  style?: StyleProp<ViewStyle>;
}

export const Badge = ({
  label,
  tone = 'primary',
  icon,
  dotColor,
  style,
}: BadgeProps): ReactElement => {
  const palette = usePalette();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: palette[background] }, style]}
    >
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        isCentered={!icon && dotColor === undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 5,
    paddingHorizontal: SPACING.md,
    borderRadius: 18,
  },
  label: { flexShrink: 1 },
});
