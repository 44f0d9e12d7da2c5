import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Card } from '@src/components/Card';
import { RoundIcon } from '@src/components/RoundIcon';
import { TermText } from '@src/components/terms/TermText';
import { useLayout } from '@src/hooks/useLayout';
import { SPACING } from '@src/theme/metrics';

interface TextCardProps {
  icon: LucideIcon;
  title: string;
  /** Term markup. */
  paragraphs?: string[];
  children?: ReactNode;
}

export const TextCard = ({
  icon,
  title,
  paragraphs = [],
  children,
}: TextCardProps): ReactElement => (
  <Card>
    <View
      style={useLayout().isLargeText ? styles.stackedHeader : styles.header}
    >
      <RoundIcon icon={icon} />
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
    </View>
    {paragraphs.map(paragraph => (
      <TermText key={paragraph} markup={paragraph} />
    ))}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedHeader: { alignItems: 'flex-start', gap: SPACING.sm },
  title: { flexShrink: 1, maxWidth: '100%' },
});
