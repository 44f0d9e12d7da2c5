import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from './useAppStore';
import { useSetting } from './useSetting';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

export type AlertStatus =
  | { kind: 'off' }
  | { kind: 'active' | 'inactive'; thresholdPct: number };

/** Derived from the user's intent and from the permission, which is read again on each foreground. */
export function useAlertStatus(): AlertStatus {
  const { notifier } = useServices();
  const isEnabled = useSetting('alertEnabled');
  const thresholdPct = useSetting('alertThresholdPct');
  const { data: hasPermission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.hasPermission(),
    staleTime: 0,
  });

  if (!isEnabled || thresholdPct === null) {
    return { kind: 'off' };
  }
  return {
    kind: hasPermission === false ? 'inactive' : 'active',
    thresholdPct,
  };
}

/** The returned function prompts if the system allows it. A failed prompt counts as a refusal. */
export function useRequestPermission(): () => Promise<boolean> {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const isGranted = await notifier.requestPermission().catch(() => false);
    queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted);
    return isGranted;
  };
}
