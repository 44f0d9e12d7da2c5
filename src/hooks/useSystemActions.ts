import { useTranslation } from 'react-i18next';
import type { SystemActions } from '@src/services/device';
import { showToast } from './showToast';
import { useServices } from './useAppStore';

/** The system actions, with a toast in place of each rejection. */
export function useSystemActions(): SystemActions {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const showFailure = () => showToast('error', t('common.actionFailed'));
  return {
    shareText: message => systemActions.shareText(message).catch(showFailure),
    openSettings: () => systemActions.openSettings().catch(showFailure),
    openUrl: url => systemActions.openUrl(url).catch(showFailure),
  };
}
