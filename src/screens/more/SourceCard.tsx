import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Package from 'lucide-react-native/icons/package';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Badge, type BadgeTone } from '@src/components/Badge';
import { Button } from '@src/components/Button';
import { Card } from '@src/components/Card';
import { ChipRow } from '@src/components/ChipRow';
import { ValueRow } from '@src/components/ValueRow';
import type { DatasetId } from '@src/domain/datasets/types';
import { formatPeriod } from '@src/format/dates';
import { useLanguage } from '@src/hooks/useLanguage';
import { useSystemActions } from '@src/hooks/useSystemActions';
import type {
  Citation,
  ShippedDatasetId,
} from '@src/store/datasetDeclarations';
import { SPACING } from '@src/theme/metrics';

const STATUS_BADGES = {
  fresh: { icon: Check, tone: 'primary' },
  saved: { icon: Clock, tone: 'neutral' },
  refreshing: { icon: RefreshCw, tone: 'primary' },
  failed: { icon: TriangleAlert, tone: 'warning' },
  shipped: { icon: Package, tone: 'neutral' },
} satisfies Record<string, { icon: LucideIcon; tone: BadgeTone }>;

export type SourceStatus = keyof typeof STATUS_BADGES;

interface SourceCardProps {
  id: DatasetId | ShippedDatasetId;
  citation: Citation;
  refPeriod: string;
  statuses: SourceStatus[];
  /** Absent for a dataset that is never fetched. */
  lastRefresh?: string;
  /** Given while the last update has failed. */
  onRetry?(): void;
}

export const SourceCard = ({
  id,
  citation,
  refPeriod,
  statuses,
  lastRefresh,
  onRetry,
}: SourceCardProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openUrl } = useSystemActions();
  const seriesName = t(`sources.series.${id}`);
  const nameAction = (label: string) =>
    t('common.labelledValue', { label, value: seriesName });

  return (
    <Card style={styles.card} testID={`source-${id}`}>
      <ChipRow style={styles.header}>
        <AppText variant="labelStrong" color="primary" style={styles.publisher}>
          {t(`sources.publishers.${citation.publisher}`)}
        </AppText>
        {statuses.map(status => (
          <Badge
            key={status}
            {...STATUS_BADGES[status]}
            label={t(`sources.status.${status}`)}
          />
        ))}
      </ChipRow>
      <View>
        <AppText role="heading" variant="cardTitle">
          {seriesName}
        </AppText>
        <AppText variant="micro" color="textSecondary" selectable>
          {t('common.labelledValue', {
            label: t('sources.seriesKey'),
            value: citation.seriesKey,
          })}
        </AppText>
      </View>
      <View style={styles.rows}>
        <ValueRow
          label={t('sources.refPeriod')}
          value={formatPeriod(refPeriod, language)}
        />
        {lastRefresh !== undefined && (
          <ValueRow label={t('sources.lastRefresh')} value={lastRefresh} />
        )}
        <ValueRow
          label={t('sources.licence')}
          value={t(`sources.licences.${citation.licence}`)}
        />
      </View>
      <ChipRow style={styles.footer}>
        {onRetry && (
          <Button
            variant="link"
            icon={RefreshCw}
            label={t('common.retry')}
            accessibleName={nameAction(t('common.retry'))}
            onPress={onRetry}
          />
        )}
        <Button
          variant="link"
          label={t('sources.openLink')}
          accessibleName={nameAction(t('sources.openLink'))}
          trailingIcon={ExternalLink}
          onPress={() => openUrl(citation.url)}
        />
      </ChipRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  header: { rowGap: SPACING.xs },
  publisher: { flexGrow: 1, flexShrink: 1 },
  rows: { gap: SPACING.xs },
  footer: { columnGap: SPACING.xl, marginTop: -SPACING.xs },
});
