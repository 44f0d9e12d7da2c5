import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ModalRoute } from '@src/hooks/routes';
import type { ModalActions, TermRequest } from '@src/hooks/useModals';
import { ANIMATION_DURATION_MS } from '@src/theme/metrics';

export interface ModalEntry {
  route: ModalRoute;
  /** True while the entry animates out. */
  isClosing: boolean;
}

export interface ModalStack {
  /** Lowest first. A route name occurs once at most. */
  entries: ModalEntry[];
  termRequest: TermRequest | null;
  actions: ModalActions;
}

function markTopAsClosing(entries: ModalEntry[]): ModalEntry[] {
  const topEntry = entries.filter(entry => !entry.isClosing).at(-1);
  return entries.map(entry =>
    entry === topEntry ? { ...entry, isClosing: true } : entry,
  );
}

export function useModalStack(): ModalStack {
  const [entries, setEntries] = useState<ModalEntry[]>([]);
  const [termRequest, setTermRequest] = useState<TermRequest | null>(null);

  const actions = useMemo(
    (): ModalActions => ({
      openModal(route) {
        Keyboard.dismiss();
        setTermRequest(null);
        // The filter keeps a double tap from stacking one page twice.
        setEntries(current => [
          ...current.filter(entry => entry.route.name !== route.name),
          { route, isClosing: false },
        ]);
      },
      async closeModal() {
        Keyboard.dismiss();
        setEntries(markTopAsClosing);
        await new Promise<void>(resolve =>
          setTimeout(resolve, ANIMATION_DURATION_MS),
        );
        setEntries(current => current.filter(entry => !entry.isClosing));
      },
      closeAllModals() {
        setTermRequest(null);
        setEntries([]);
      },
      openTerm: setTermRequest,
      closeTerm: () => setTermRequest(null),
    }),
    [],
  );

  return { entries, termRequest, actions };
}
