import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@src/components/Banner';
import { useAlertStatus } from '@src/hooks/useAlertStatus';
import { useSystemActions } from '@src/hooks/useSystemActions';

/** Shows while the alert is turned on and notifications are refused. */
export const PermissionBanner = (): ReactElement | null => {
  const { t } = useTranslation();
  const { openSettings } = useSystemActions();
  if (useAlertStatus().kind !== 'inactive') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={t('alert.permissionDenied')}
      action={{ label: t('alert.openSettings'), onPress: openSettings }}
    />
  );
};
