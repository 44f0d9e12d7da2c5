import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BundledDataBanner, OfflineBanner } from '@src/components/DataNotices';
import { IconButton } from '@src/components/IconButton';
import { TabScreen } from '@src/components/layout/TabScreen';
import { SourceLink } from '@src/components/SourceLink';
import { useCounterClock } from '@src/hooks/useCounterClock';
import {
  COUNTER_DATASET_IDS,
  useCounterModel,
} from '@src/hooks/useCounterModel';
import { useLanguage } from '@src/hooks/useLanguage';
import { useIsPageOpen } from '@src/hooks/useModals';
import { useSystemActions } from '@src/hooks/useSystemActions';
import { DATASETS } from '@src/store/datasetDeclarations';
import { buildShareText } from './buildShareText';
import { CounterHero } from './CounterHero';
import { DebtHistoryCard } from './DebtHistoryCard';
import { DebtMetrics } from './DebtMetrics';
import { EstimateNotice } from './EstimateNotice';
import { MethodLink } from './MethodLink';
import { PerInhabitantCard } from './PerInhabitantCard';

const CARD_OVERLAP = 62;

export const CounterScreen = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shareText } = useSystemActions();
  const model = useCounterModel();
  const isFocused = useIsFocused();
  const isPageOpen = useIsPageOpen();
  const [isFigureInView, setIsFigureInView] = useState(true);
  const clock = useCounterClock({
    isScreenVisible: isFocused && !isPageOpen,
    isFigureInView,
  });

  function shareEstimate(): void {
    shareText(
      buildShareText(
        model,
        clock.isHeld ? clock.displayEpochMs : Date.now(),
        language,
      ),
    );
  }

  return (
    <TabScreen
      title={t('common.appName')}
      actions={
        <>
          <IconButton
            icon={clock.isPaused ? Play : Pause}
            label={t(clock.isPaused ? 'counter.resume' : 'counter.pause')}
            variant="header"
            onPress={clock.togglePause}
            testID="counter-pause-button"
          />
          <IconButton
            icon={Share}
            label={t('common.share')}
            variant="header"
            onPress={shareEstimate}
          />
        </>
      }
      hero={<CounterHero model={model} clock={clock} />}
      overlap={CARD_OVERLAP}
      onHeroVisibilityChange={setIsFigureInView}
    >
      <PerInhabitantCard model={model} nowEpochMs={clock.displayEpochMs} />
      <OfflineBanner />
      <EstimateNotice params={model.params} nowEpochMs={clock.displayEpochMs} />
      <BundledDataBanner datasetIds={COUNTER_DATASET_IDS} />
      <DebtMetrics model={model} />
      <SourceLink citations={COUNTER_DATASET_IDS.map(id => DATASETS[id])} />
      <DebtHistoryCard />
      <MethodLink />
    </TabScreen>
  );
};
