import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundRefresh } from './registerBackgroundRefresh';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const sendEvent = taskId => BackgroundFetch.configure.mock.lastCall[1](taskId);
const sendTimeout = taskId =>
  BackgroundFetch.configure.mock.lastCall[2](taskId);
const sendHeadlessEvent = event =>
  BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);

beforeEach(() => jest.clearAllMocks());

it('keeps running after termination and after a reboot', () => {
  registerBackgroundRefresh(jest.fn());

  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    stopOnTerminate: false,
    enableHeadless: true,
    startOnBoot: true,
  });
});

it.each([
  ['an event', sendEvent],
  ['a headless event', taskId => sendHeadlessEvent({ taskId, timeout: false })],
])('runs the task, then finishes, on %s', async (_name, send) => {
  registerBackgroundRefresh(async () =>
    expect(BackgroundFetch.finish).not.toHaveBeenCalled(),
  );
  await send('task');

  expect(BackgroundFetch.finish.mock.calls).toEqual([['task']]);
  expect.assertions(2);
});

it('finishes when the task rejects', async () => {
  registerBackgroundRefresh(() => Promise.reject(new Error('Task failed')));

  await expect(sendEvent('task')).rejects.toThrow('Task failed');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

it.each([
  ['a timeout', sendTimeout],
  [
    'a headless timeout',
    taskId => sendHeadlessEvent({ taskId, timeout: true }),
  ],
])('finishes without running the task on %s', async (_name, send) => {
  const task = jest.fn();
  registerBackgroundRefresh(task);
  await send('task');

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});
