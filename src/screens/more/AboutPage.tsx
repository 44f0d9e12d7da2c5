import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Card } from '@src/components/Card';
import { Page } from '@src/components/layout/Page';
import {
  APP_VERSION,
  COMPONENTS_BY_LICENCE,
  PACKAGES_BY_LICENCE,
} from '@src/data/about';
import { usePalette } from '@src/hooks/usePalette';
import { AppMark } from '@src/images/AppMark';
import { HeaderGradient } from '@src/images/HeaderGradient';
import { SPACING } from '@src/theme/metrics';
import { TextCard } from './TextCard';

const LICENCE_IDS = Object.keys({
  ...COMPONENTS_BY_LICENCE,
  ...PACKAGES_BY_LICENCE,
});

function listLicensedNames(licenceId: string): string {
  return [
    ...(COMPONENTS_BY_LICENCE[licenceId] ?? []),
    ...(PACKAGES_BY_LICENCE[licenceId] ?? []),
  ].join(', ');
}

export const AboutPage = (): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Page title={t('more.about.title')}>
      <Card style={styles.identity}>
        <View style={styles.icon}>
          <HeaderGradient palette={palette} />
          <View>
            <AppMark size={46} color={palette.onHeader} />
          </View>
        </View>
        <AppText variant="screenTitle">{t('common.appName')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('more.about.version', { version: APP_VERSION })}
        </AppText>
      </Card>
      <TextCard
        icon={Scale}
        title={t('more.about.independenceTitle')}
        paragraphs={[t('more.about.independenceBody')]}
      />
      <TextCard
        icon={ShieldCheck}
        title={t('more.about.privacyTitle')}
        paragraphs={[t('more.about.privacyBody')]}
      />
      <TextCard
        icon={PenLine}
        title={t('more.about.textsTitle')}
        paragraphs={[t('more.about.textsBody')]}
      />
      <TextCard icon={FileText} title={t('more.about.licencesTitle')}>
        {LICENCE_IDS.map(licenceId => (
          <View key={licenceId} accessible>
            <AppText variant="labelStrong">{licenceId}</AppText>
            <AppText variant="caption" color="textSecondary">
              {listLicensedNames(licenceId)}
            </AppText>
          </View>
        ))}
      </TextCard>
    </Page>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 0, paddingVertical: SPACING.xl },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 76,
    height: 76,
    marginBottom: SPACING.md,
    borderRadius: 18,
    overflow: 'hidden',
  },
});
