import type { ReactElement } from 'react';
import { useSetting, useUpdateSettings } from '@src/hooks/useSetting';
import { Tutorial } from '@src/screens/tutorial/Tutorial';
import { Tabs } from './Tabs';
import { useTabRequest } from './useTabRequest';

/** The tutorial on the first launch, then the tabs. */
export const RootNavigator = (): ReactElement => {
  const isTutorialDone = useSetting('tutorialDone');
  const updateSettings = useUpdateSettings();
  const tabRequest = useTabRequest();
  return isTutorialDone ? (
    <Tabs tabRequest={tabRequest} />
  ) : (
    <Tutorial onFinish={() => updateSettings({ tutorialDone: true })} />
  );
};
