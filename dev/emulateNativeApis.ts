import { AccessibilityInfo, BackHandler, Dimensions } from 'react-native';
import { enableScreens } from 'react-native-screens';

/** Reports the body as the window, with the text size that react-native-web fixes at 1. */
function emulateDimensions(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  const addListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.get = name =>
    Object.assign(getDimensions(name), {
      fontScale,
      width: document.body.clientWidth,
      height: document.body.clientHeight,
    });
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, () =>
      listener({
        window: Dimensions.get('window'),
        screen: Dimensions.get('screen'),
      }),
    );
}

/** Escape stands for Android's Back. An open modal handles that key itself. */
function emulateBackHandler(): void {
  const handlers: (() => unknown)[] = [];
  BackHandler.addEventListener = (_eventName, listener) => {
    const handler = listener as () => unknown;
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  };
  addEventListener('keydown', event => {
    if (
      event.key === 'Escape' &&
      document.querySelector('[aria-modal]') === null
    ) {
      handlers.some(handler => handler());
    }
  });
}

/** The keyboard focus stands for the screen reader's. It stays in a field that the user has entered. */
function emulateScreenReaderFocus(): void {
  AccessibilityInfo.sendAccessibilityEvent = handle => {
    if (!(document.activeElement instanceof HTMLInputElement)) {
      const element = handle as unknown as HTMLElement;
      element.tabIndex = -1;
      element.focus({ preventScroll: true });
    }
  };
}

/** Adds the React Native APIs that react-native-web lacks. */
export function emulateNativeApis(fontScale: number): void {
  emulateDimensions(fontScale);
  // Detaches the inactive tabs, which is the default on a phone only.
  enableScreens();
  emulateBackHandler();
  emulateScreenReaderFocus();
}
