import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { ANIMATION_DURATION_MS } from '@src/theme/metrics';

const appStateListeners = new Set();

AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElement(element) {
  // A handler's promise can wait for a timer, so `act` must not return it.
  await act(async () => {
    fireEvent.press(element);
  });
  await advanceTime(0);
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

/** Presses a button that closes a page or a sheet, and waits for the animation. */
export async function pressClosingButton(name) {
  await pressButton(name);
  await advanceTime(ANIMATION_DURATION_MS);
}

export function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function openTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export async function typeText(element, text) {
  await act(async () => fireEvent.changeText(element, text));
}

export async function setAppState(state) {
  await act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach(listener => listener(state));
  });
  await advanceTime(0);
}

/** Leaves the app, and returns to it `durationMs` later. */
export async function reopenAppAfter(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

export async function pullToRefresh() {
  await act(async () =>
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
  );
  await advanceTime(0);
}

export async function setConnected(services, isConnected) {
  services.setMode('all', isConnected ? 'ok' : 'errorStatus');
  await act(async () => services.networkMonitor.setConnected(isConnected));
  await advanceTime(0);
}

export async function openAlertSheet() {
  await openTab('Rates');
  await pressButton('Set alert');
}

export async function saveAlert(thresholdText) {
  await openAlertSheet();
  await typeText(screen.getByTestId('threshold-input'), thresholdText);
  await pressClosingButton('Save');
}
