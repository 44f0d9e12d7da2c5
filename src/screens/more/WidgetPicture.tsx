import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { formatEuroMillions } from '@src/format/amounts';
import { formatQuarter } from '@src/format/dates';
import { useLanguage } from '@src/hooks/useLanguage';
import { usePalette } from '@src/hooks/usePalette';
import { AppMark } from '@src/images/AppMark';
import { HeaderGradient } from '@src/images/HeaderGradient';
import { SPACING } from '@src/theme/metrics';

/** The picture keeps a widget's proportions at every text size. */
const MAX_TEXT_SCALE = 1.1;

interface WidgetPictureProps {
  debtEur: number;
  refQuarter: string;
}

export const WidgetPicture = ({
  debtEur,
  refQuarter,
}: WidgetPictureProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const textProps = {
    color: 'onHeader',
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
  } as const;
  return (
    <View accessible style={styles.widget}>
      <HeaderGradient palette={palette} />
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText {...textProps} variant="labelStrong" style={styles.title}>
            {t('widget.pictureTitle')}
          </AppText>
          <AppMark size={22} color={palette.onHeader} />
        </View>
        <AppText {...textProps} variant="mediumFigure">
          {formatEuroMillions(debtEur, language)}
        </AppText>
        <AppText {...textProps} variant="caption">
          {t('counter.estimate', {
            quarter: formatQuarter(refQuarter, language),
          })}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  widget: { borderRadius: 22, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
