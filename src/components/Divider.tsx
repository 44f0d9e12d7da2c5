import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '@src/hooks/createThemedStyles';

export const Divider = (): ReactElement => <View style={useStyles().divider} />;

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: palette.border },
  }),
);
