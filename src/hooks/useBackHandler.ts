import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's Back calls `onBack` in place of its default action. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
