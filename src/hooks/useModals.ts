import { createContext, useContext } from 'react';
import type { TermId } from '@src/domain/glossary/termIds';
import type { ModalRoute } from './routes';
import { useRequiredContext } from './useRequiredContext';

export interface TermRequest {
  termId: TermId;
  /** The touch point, or null when a screen reader or a keyboard opened the term. */
  anchor: { x: number; y: number } | null;
}

export interface ModalActions {
  openModal(route: ModalRoute): void;
  /** Closes the top page or sheet, and resolves when its animation has ended. */
  closeModal(): Promise<void>;
  closeAllModals(): void;
  openTerm(request: TermRequest): void;
  closeTerm(): void;
}

export const ModalActionsContext = createContext<ModalActions | null>(null);

/** True while a page hides the tabs. */
export const IsPageOpenContext = createContext(false);

/** True for the page or sheet that is animating out. */
export const IsModalClosingContext = createContext(false);

export function useModals(): ModalActions {
  return useRequiredContext(ModalActionsContext, 'ModalActionsContext');
}

export function useIsPageOpen(): boolean {
  return useContext(IsPageOpenContext);
}
