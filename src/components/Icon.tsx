import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@src/hooks/usePalette';
import type { ColorToken } from '@src/theme/palettes';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or the text beside it carries the meaning. */
export const Icon = ({
  icon: Glyph,
  size = 20,
  color = 'primary',
}: IconProps): ReactElement => (
  <View aria-hidden>
    <Glyph size={size} color={usePalette()[color]} />
  </View>
);
