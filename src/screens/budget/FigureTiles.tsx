import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { useLayout } from '@src/hooks/useLayout';
import { RADIUS, SPACING } from '@src/theme/metrics';

interface FigureTilesProps {
  tiles: { value: string; caption: string }[];
}

export const FigureTiles = ({ tiles }: FigureTilesProps): ReactElement => {
  const styles = useStyles();
  const { isSingleColumn } = useLayout();
  return (
    <View style={[styles.group, !isSingleColumn && styles.row]}>
      {tiles.map(({ value, caption }) => (
        <View
          key={caption}
          accessible
          style={[
            styles.tile,
            isSingleColumn ? styles.wideTile : styles.rowTile,
          ]}
        >
          <AppText variant="smallFigure" isCentered>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    group: { gap: SPACING.sm },
    row: { flexDirection: 'row' },
    tile: {
      paddingVertical: 10,
      borderRadius: RADIUS.button,
      backgroundColor: palette.surfaceTint,
    },
    rowTile: { flex: 1, paddingHorizontal: 2 },
    wideTile: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: SPACING.sm,
      paddingHorizontal: SPACING.md,
    },
  }),
);
