import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Button } from '@src/components/Button';
import { Card } from '@src/components/Card';
import { RoundIcon } from '@src/components/RoundIcon';
import { formatLocalDateTime } from '@src/format/dates';
import { formatPercent } from '@src/format/numbers';
import { useAlertStatus } from '@src/hooks/useAlertStatus';
import { useLanguage } from '@src/hooks/useLanguage';
import { useModals } from '@src/hooks/useModals';
import { useSetting } from '@src/hooks/useSetting';
import { SPACING } from '@src/theme/metrics';
import { PermissionBanner } from './PermissionBanner';

export const AlertCard = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openModal } = useModals();
  const status = useAlertStatus();
  const lastCheckAt = useSetting('lastAlertCheckAt');

  const lastCheck =
    lastCheckAt === null
      ? t('alert.neverChecked')
      : t('alert.lastCheck', {
          dateTime: formatLocalDateTime(Date.parse(lastCheckAt), language),
        });
  const texts =
    status.kind === 'off'
      ? { title: t('alert.status.off'), caption: t('alert.offHint') }
      : {
          title: t(`alert.status.${status.kind}`, {
            threshold: formatPercent(status.thresholdPct, 2, language),
          }),
          caption: lastCheck,
        };

  return (
    <Card>
      <View accessible style={styles.status}>
        <RoundIcon icon={status.kind === 'active' ? BellRing : BellOff} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{texts.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {texts.caption}
          </AppText>
        </View>
      </View>
      <PermissionBanner />
      <Button
        icon={Bell}
        label={t('alert.button')}
        onPress={() => openModal({ name: 'alert' })}
        testID="alert-button"
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
