import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createFakeDeepLinkSource } from '@test/fakes/createFakeDeepLinkSource';
import {
  advanceTime,
  openAlertSheet,
  pressButton,
  pressElement,
} from '@test/app/actions';
import { createPhone, launchApp } from '@test/app/launchApp';

const getTab = name => screen.getByRole('tab', { name });

async function pressAndroidBack() {
  await act(async () => {
    screen.UNSAFE_getByType(Modal).props.onRequestClose();
  });
  await advanceTime(300);
}

describe('links', () => {
  it('opens Rates on a cold start', async () => {
    await launchApp({
      ...createPhone(),
      deepLinkSource: createFakeDeepLinkSource('dettoscope://rates'),
    });

    expect(getTab('Rates')).toBeSelected();
  });

  it('closes the modals and opens Counter on a warm start', async () => {
    const services = await launchApp();
    await openAlertSheet();
    await act(async () =>
      services.deepLinkSource.openLink('dettoscope://counter'),
    );

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(getTab('Counter')).toBeSelected();
  });

  it('ignores any other link', async () => {
    const services = await launchApp();
    await openAlertSheet();
    await act(async () =>
      services.deepLinkSource.openLink('dettoscope://budget'),
    );

    expect(
      screen.getByRole('heading', { name: 'Yield alert' }),
    ).toBeOnTheScreen();
  });

  it('opens Rates on a tap on the notification', async () => {
    const services = await launchApp();
    await act(async () => services.notifier.pressNotification());

    expect(getTab('Rates')).toBeSelected();
  });
});

describe('modals', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton(/^How is this worked out/);
  });

  it('share one native modal', async () => {
    await pressButton(/^Sources:/);
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('close only the top page on Android Back', async () => {
    await pressButton(/^Sources:/);
    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Method' })).toBeOnTheScreen();
  });

  it('close a definition before its page on Android Back', async () => {
    await pressElement(screen.getByRole('link', { name: 'deficit' }));
    await pressAndroidBack();

    expect(screen.queryByText(/^The shortfall when/)).toBeNull();
    expect(screen.getByRole('heading', { name: 'Method' })).toBeOnTheScreen();
  });
});

it('offers a retry after an unexpected error', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const services = createPhone();
  jest
    .spyOn(services.deepLinkSource, 'subscribe')
    .mockImplementationOnce(() => {
      throw new Error('Unexpected failure');
    });
  await launchApp(services);
  await pressButton('Try again');
  consoleError.mockRestore();

  expect(getTab('Counter')).toBeSelected();
});
