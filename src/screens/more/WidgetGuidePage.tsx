import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Badge } from '@src/components/Badge';
import { Banner } from '@src/components/Banner';
import { Page } from '@src/components/layout/Page';
import { estimateDebtCents } from '@src/domain/debt/estimateDebtCents';
import { formatBillionsInWords } from '@src/format/amounts';
import { useCounterModel } from '@src/hooks/useCounterModel';
import { useLanguage } from '@src/hooks/useLanguage';
import { SPACING } from '@src/theme/metrics';
import { TextCard } from './TextCard';
import { WidgetPicture } from './WidgetPicture';

const STEP_KEYS = ['step1', 'step2', 'step3'] as const;

export const WidgetGuidePage = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { segments, params } = useCounterModel();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const debtEur = estimateDebtCents(segments, Date.now()) / 100;

  return (
    <Page title={t('widget.title')}>
      <TextCard icon={LayoutGrid} title={t('widget.addTitle')}>
        <WidgetPicture debtEur={debtEur} refQuarter={params.refQuarter} />
        {STEP_KEYS.map((stepKey, index) => (
          <View key={stepKey} accessible style={styles.step}>
            <Badge label={String(index + 1)} style={styles.stepNumber} />
            <AppText style={styles.stepText}>
              {t(`widget.${platform}.${stepKey}`)}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" color="textSecondary">
          {t(`widget.${platform}.refreshNote`)}
        </AppText>
      </TextCard>
      <TextCard
        icon={Mic}
        title={t('widget.voiceTitle')}
        paragraphs={[t(`widget.${platform}.voice`)]}
      >
        <Banner
          tone="info"
          icon={Volume2}
          message={t('counter.figureLabel', {
            amount: formatBillionsInWords(debtEur, language),
          })}
        />
        <AppText variant="caption" color="textSecondary">
          {t(`widget.${platform}.voiceNote`)}
        </AppText>
      </TextCard>
    </Page>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepNumber: { justifyContent: 'center', minWidth: 34 },
  stepText: { flex: 1 },
});
