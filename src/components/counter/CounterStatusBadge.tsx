import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@src/components/Badge';
import { formatLocalTimeWithSeconds, formatQuarter } from '@src/format/dates';
import type { CounterClock } from '@src/hooks/useCounterClock';
import { useLanguage } from '@src/hooks/useLanguage';
import { usePalette } from '@src/hooks/usePalette';

interface CounterStatusBadgeProps {
  clock: CounterClock;
  refQuarter: string;
  tone: 'header' | 'primary';
}

export const CounterStatusBadge = ({
  clock,
  refQuarter,
  tone,
}: CounterStatusBadgeProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();

  if (clock.isHeld) {
    const time = formatLocalTimeWithSeconds(clock.displayEpochMs);
    return (
      <Badge tone={tone} icon={Pause} label={t('counter.paused', { time })} />
    );
  }
  return (
    <Badge
      tone={tone}
      dotColor={tone === 'header' ? palette.headerAccent : palette.success}
      label={t('counter.estimate', {
        quarter: formatQuarter(refQuarter, language),
      })}
    />
  );
};
