import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { SPACING } from '@src/theme/metrics';

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
}

export const PageDots = ({
  pageIndex,
  pageCount,
}: PageDotsProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('tutorial.progress', { page: pageIndex + 1, pageCount })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.md,
    },
    dot: {
      width: 8,
      height: 8,
      borderRadius: 4,
      backgroundColor: palette.chartOthers,
    },
    currentDot: { width: 24, backgroundColor: palette.primary },
  }),
);
