import { Linking } from 'react-native';
import { createDeepLinkSource } from './createDeepLinkSource';

const sendUrl = url => Linking.addEventListener.mock.lastCall[1]({ url });

it('reports the launch URL', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('dettoscope://rates');
  const listener = jest.fn();
  createDeepLinkSource().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([['dettoscope://rates']]);
});

it('reports a URL that precedes the subscription to one subscriber only', () => {
  Linking.getInitialURL.mockResolvedValue(null);
  const source = createDeepLinkSource();
  const listener = jest.fn();
  sendUrl('dettoscope://counter');
  source.subscribe(listener)();
  source.subscribe(listener);

  expect(listener.mock.calls).toEqual([['dettoscope://counter']]);
});
