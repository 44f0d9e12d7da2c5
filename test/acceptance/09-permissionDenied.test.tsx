import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressClosingButton,
  pullToRefresh,
  reopenAppAfter,
  saveAlert,
} from '@test/app/actions';
import { createPhone, launchApp, relaunchApp } from '@test/app/launchApp';

let services;

beforeEach(async () => {
  services = createPhone();
  services.notifier.setPermission(false);
  await launchApp(services);
  await saveAlert('3');
});

it('shows a banner whose action opens the settings', async () => {
  await pressButton('Open settings');

  expect(screen.getByText(/Alert saved but inactive/)).toBeOnTheScreen();
  expect(services.systemActions.calls).toEqual([{ action: 'openSettings' }]);
});

it('saves the alert and shows it as inactive', async () => {
  await relaunchApp(services);
  await openTab('Rates');

  expect(screen.getByText('Alert at 3.00% inactive')).toBeOnTheScreen();
});

it('sends no notification', async () => {
  await pullToRefresh();

  expect(services.notifier.notifications).toEqual([]);
});

it('becomes active when the user returns with the permission granted', async () => {
  await pressClosingButton('Close');
  services.notifier.setPermission(true);
  await reopenAppAfter(0);

  expect(screen.getByText('Alert active at 3.00%')).toBeOnTheScreen();
});
