import { renderHook } from '@testing-library/react-native';
import { useDerivedValue } from 'react-native-reanimated';

function getPlainValue() {
  return 1;
}

function getWorkletValue() {
  'worklet';
  return getPlainValue();
}

it('rejects a derived value that reaches a plain function through a worklet', () => {
  expect(() =>
    renderHook(() => useDerivedValue(() => getWorkletValue())),
  ).toThrow(/Not a worklet: .*getPlainValue/);
});
