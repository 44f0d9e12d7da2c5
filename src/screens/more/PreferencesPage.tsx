import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@src/components/Footnote';
import { Page } from '@src/components/layout/Page';
import { LANGUAGE_SETTINGS } from '@src/domain/language';
import { useSetting, useUpdateSettings } from '@src/hooks/useSetting';
import { APPEARANCE_SETTINGS } from '@src/store/settings';
import { RadioCard } from './RadioCard';

export const PreferencesPage = (): ReactElement => {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const languageSetting = useSetting('language');
  const appearanceSetting = useSetting('appearance');

  return (
    <Page title={t('more.preferences.title')}>
      <RadioCard
        icon={Languages}
        label={t('more.preferences.language')}
        options={LANGUAGE_SETTINGS.map(value => ({
          value,
          label: t(`more.preferences.languages.${value}`),
        }))}
        value={languageSetting}
        onChange={language => updateSettings({ language })}
      />
      <RadioCard
        icon={SunMoon}
        label={t('more.preferences.appearance')}
        options={APPEARANCE_SETTINGS.map(value => ({
          value,
          label: t(`more.preferences.appearances.${value}`),
        }))}
        value={appearanceSetting}
        onChange={appearance => updateSettings({ appearance })}
      />
      <Footnote markup={t('more.preferences.textSizeNote')} />
    </Page>
  );
};
