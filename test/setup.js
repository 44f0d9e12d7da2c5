const { AppState, Dimensions } = require('react-native');
const { TEST_NOW } = require('./fixtures/testSnapshot');

require('react-native-reanimated').setUpTests();
require('./app/workletGuard').installWorkletGuard();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('@shopify/react-native-skia').useFont = () =>
  require('./app/figureFont').figureFont;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  AppState.currentState = 'active';
  // The preset's window is a tablet's, with text at 200 %.
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
});
