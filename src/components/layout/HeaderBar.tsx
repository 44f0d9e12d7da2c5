import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { usePalette } from '@src/hooks/usePalette';
import { HeaderWaves } from '@src/images/HeaderWaves';
import { MIN_TOUCH_SIZE, SPACING } from '@src/theme/metrics';
import { Column } from './Column';

interface HeaderBarProps {
  /** The title and its buttons. */
  children: ReactNode;
  /** Stays fixed under the title. */
  accessory?: ReactNode;
}

/** Fixed above the content, so that the status bar always has blue behind it. */
export const HeaderBar = ({
  children,
  accessory,
}: HeaderBarProps): ReactElement => {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
      <HeaderWaves color={palette.onHeader} part="bar" />
      <Column>
        <View style={styles.row}>{children}</View>
        {accessory}
      </Column>
    </View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    bar: { paddingBottom: SPACING.sm, backgroundColor: palette.headerTop },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: MIN_TOUCH_SIZE,
    },
  }),
);
