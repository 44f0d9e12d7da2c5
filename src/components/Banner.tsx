import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@src/hooks/usePalette';
import { RADIUS, SPACING } from '@src/theme/metrics';
import type { ColorToken } from '@src/theme/palettes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TermText } from './terms/TermText';
import { Touchable } from './Touchable';

const TONES = {
  warning: {
    background: 'warningSurface',
    text: 'warningText',
    accent: 'warningText',
  },
  info: { background: 'surfaceTint', text: 'text', accent: 'primary' },
} satisfies Record<string, Record<string, ColorToken>>;

interface BannerProps {
  tone: keyof typeof TONES;
  icon: LucideIcon;
  /** Term markup. */
  message: string;
  action?: { label: string; onPress(): void };
}

export const Banner = ({
  tone,
  icon,
  message,
  action,
}: BannerProps): ReactElement => {
  const palette = usePalette();
  const { background, text, accent } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: palette[background] }]}>
      <Icon icon={icon} size={18} color={accent} />
      <View style={styles.content}>
        <TermText variant="label" color={text} markup={message} />
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={accent}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginBottom: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
