import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '@src/hooks/usePalette';
import type { ColorToken } from '@src/theme/palettes';
import {
  getMaxTextScale,
  TEXT_VARIANTS,
  type TextVariant,
} from '@src/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** Gives all digits one width, for a figure that changes or stands in a column. */
  isTabular?: boolean;
  ref?: Ref<Text>;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement => {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={getMaxTextScale(TEXT_VARIANTS[variant].fontSize)}
      style={[
        TEXT_VARIANTS[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
