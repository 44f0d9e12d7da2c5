import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@src/hooks/usePalette';
import { EmptyIllustration } from '@src/images/EmptyIllustration';
import { SPACING } from '@src/theme/metrics';
import { AppText } from './AppText';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  body: string;
  children?: ReactNode;
}

export const EmptyState = ({
  title,
  body,
  children,
}: EmptyStateProps): ReactElement => (
  <View style={styles.container}>
    <EmptyIllustration palette={usePalette()} />
    <AppText role="heading" variant="cardTitle" isCentered style={styles.text}>
      {title}
    </AppText>
    <AppText color="textSecondary" isCentered style={styles.text}>
      {body}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  text: { alignSelf: 'stretch' },
});
