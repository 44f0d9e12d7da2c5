import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@src/components/Banner';
import { OfflineBanner } from '@src/components/DataNotices';
import { TabScreen } from '@src/components/layout/TabScreen';
import { ListCard } from '@src/components/ListCard';
import { ListRow } from '@src/components/ListRow';
import { TERM_IDS } from '@src/domain/glossary/termIds';
import { useDatasetQueries } from '@src/hooks/useDataset';
import { useLanguage } from '@src/hooks/useLanguage';
import { useModals } from '@src/hooks/useModals';
import { useSetting } from '@src/hooks/useSetting';
import { DATASET_IDS } from '@src/store/datasetDeclarations';

export const MoreScreen = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const appearance = useSetting('appearance');
  const { openModal } = useModals();
  const failureCount = useDatasetQueries(DATASET_IDS).filter(
    query => query.isError,
  ).length;

  return (
    <TabScreen title={t('common.tabs.more')}>
      <OfflineBanner />
      <ListCard>
        <ListRow
          icon={BookOpen}
          title={t('glossary.title')}
          subtitle={t('more.glossaryHint', { count: TERM_IDS.length })}
          onPress={() => openModal({ name: 'glossary' })}
        />
        <ListRow
          icon={Database}
          title={t('sources.title')}
          subtitle={
            failureCount > 0
              ? t('more.sourcesFailedHint', { count: failureCount })
              : t('more.sourcesHint')
          }
          onPress={() => openModal({ name: 'sources' })}
        />
        <ListRow
          icon={Calculator}
          title={t('method.title')}
          subtitle={t('more.methodHint')}
          onPress={() => openModal({ name: 'method' })}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={LayoutGrid}
          title={t('widget.title')}
          subtitle={t('widget.hint')}
          onPress={() => openModal({ name: 'widgetGuide' })}
        />
        <ListRow
          icon={SlidersHorizontal}
          title={t('more.preferences.title')}
          subtitle={[
            t(`more.preferences.languages.${language}`),
            t(`more.preferences.appearances.${appearance}`),
          ].join(' · ')}
          onPress={() => openModal({ name: 'preferences' })}
        />
        <ListRow
          icon={CirclePlay}
          title={t('more.tutorial')}
          subtitle={t('more.tutorialHint')}
          onPress={() => openModal({ name: 'tutorial' })}
        />
        <ListRow
          icon={Info}
          title={t('more.about.title')}
          subtitle={t('more.about.hint')}
          onPress={() => openModal({ name: 'about' })}
        />
      </ListCard>
      <Banner tone="info" icon={ShieldCheck} message={t('more.privacy')} />
    </TabScreen>
  );
};
