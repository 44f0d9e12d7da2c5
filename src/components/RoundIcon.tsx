import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { RADIUS } from '@src/theme/metrics';
import { Icon } from './Icon';

export const RoundIcon = ({ icon }: { icon: LucideIcon }): ReactElement => (
  <View style={useStyles().circle}>
    <Icon icon={icon} size={18} />
  </View>
);

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    circle: {
      padding: 9,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.surfaceTint,
    },
  }),
);
