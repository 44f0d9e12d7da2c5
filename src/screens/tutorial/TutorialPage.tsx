import type { ReactElement } from 'react';
import { PageTransition } from '@src/components/layout/PageTransition';
import { useModals } from '@src/hooks/useModals';
import { Tutorial } from './Tutorial';

/** The replay, as a modal page. */
export const TutorialPage = (): ReactElement => (
  <PageTransition>
    <Tutorial onFinish={useModals().closeModal} />
  </PageTransition>
);
