import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { useLayout } from '@src/hooks/useLayout';
import { RADIUS, SPACING } from '@src/theme/metrics';

interface CardProps extends ViewProps {
  /** For a card of rows that bring their own vertical padding. */
  isList?: boolean;
  ref?: Ref<View>;
}

export const Card = ({
  isList = false,
  style,
  ...viewProps
}: CardProps): ReactElement => {
  const styles = useStyles();
  const { cardPadding } = useLayout();
  return (
    <View
      style={[
        styles.card,
        { paddingHorizontal: cardPadding },
        isList && styles.list,
        style,
      ]}
      {...viewProps}
    />
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      paddingVertical: SPACING.lg,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
      boxShadow: `0 1px 4px ${palette.shadow}`,
    },
    list: { gap: 0, paddingVertical: SPACING.xs },
  }),
);
