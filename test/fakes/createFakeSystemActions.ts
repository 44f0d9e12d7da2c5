import type { SystemActions } from '@src/services/device';

export interface SystemActionCall {
  action: keyof SystemActions;
  argument?: string;
}

export interface FakeSystemActions extends SystemActions {
  calls: SystemActionCall[];
}

export function createFakeSystemActions(
  onCall?: (call: SystemActionCall) => void,
): FakeSystemActions {
  const calls: SystemActionCall[] = [];

  async function recordCall(call: SystemActionCall): Promise<void> {
    calls.push(call);
    onCall?.(call);
  }

  return {
    calls,
    shareText: argument => recordCall({ action: 'shareText', argument }),
    openSettings: () => recordCall({ action: 'openSettings' }),
    openUrl: argument => recordCall({ action: 'openUrl', argument }),
  };
}
