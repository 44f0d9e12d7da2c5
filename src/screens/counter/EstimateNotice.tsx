import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@src/components/Banner';
import { getEstimateStatus } from '@src/domain/debt/getEstimateStatus';
import type { CounterParams } from '@src/domain/debt/types';
import { formatQuarterEndMonth } from '@src/format/dates';
import { useLanguage } from '@src/hooks/useLanguage';

interface EstimateNoticeProps {
  params: CounterParams;
  nowEpochMs: number;
}

/** Shows when the device's clock is wrong or the last official figure is old. */
export const EstimateNotice = ({
  params,
  nowEpochMs,
}: EstimateNoticeProps): ReactElement | null => {
  const { t } = useTranslation();
  const language = useLanguage();
  const status = getEstimateStatus(params, nowEpochMs);
  if (status === 'current') {
    return null;
  }
  const month = formatQuarterEndMonth(params.refQuarter, language);
  return (
    <Banner
      tone="warning"
      icon={Clock}
      message={t(`counter.notices.${status}`, { month })}
    />
  );
};
