/** Names each function that `worklet` captures, at any depth, and that is not itself a worklet. */
function findPlainFunctions(worklet, path = 'callback') {
  if (worklet.__workletHash === undefined) {
    return [path];
  }
  return Object.entries(worklet.__closure ?? {})
    .filter(([, value]) => typeof value === 'function')
    .flatMap(([name, value]) =>
      findPlainFunctions(value, `${path} > ${value.name || name}`),
    );
}

/**
 * Jest and the browser have one thread, so they run a missing `'worklet'`
 * directive that crashes a phone. The guard makes every rendering test fail on one.
 */
export function installWorkletGuard() {
  jest.doMock('react-native-reanimated', () => {
    const reanimated = jest.requireActual('react-native-reanimated');
    const guardHook =
      useHook =>
      (worklet, ...otherArguments) => {
        const plainFunctions = findPlainFunctions(worklet);
        if (plainFunctions.length > 0) {
          throw new Error(`Not a worklet: ${plainFunctions.join(', ')}`);
        }
        return useHook(worklet, ...otherArguments);
      };
    return {
      __esModule: true,
      ...reanimated,
      useAnimatedStyle: guardHook(reanimated.useAnimatedStyle),
      useDerivedValue: guardHook(reanimated.useDerivedValue),
    };
  });
}
