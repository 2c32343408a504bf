import {createFakeServices} from '@dev/fakes/createFakeServices';
import {createDeviceState} from '@dev/fakes/deviceState';
import {AppError} from '@domain/AppError';
import {MINUTE_MS} from '@domain/calendar';
import {getRetryDelayMs, SyncScheduler} from './SyncScheduler';

let device, runTask, scheduler;

beforeEach(async () => {
  jest.useFakeTimers();
  device = createDeviceState({isOnline: false, isActive: false});
  runTask = jest.fn();
  scheduler = new SyncScheduler(createFakeServices({device}), runTask);
  scheduler.start();
  await scheduler.waitUntilIdle();
  runTask.mockClear();
});

afterEach(() => scheduler.stop());

test('the retry delay doubles from 5 seconds up to 10 minutes', () => {
  expect([1, 2, 3, 7, 8, 2000].map(getRetryDelayMs)).toEqual([
    5000, 10_000, 20_000, 320_000, 600_000, 600_000,
  ]);
});

test.each([
  ['reconnect', {isOnline: true}],
  ['foreground', {isActive: true}],
])('the task runs on %s', async (_name, deviceChanges) => {
  device.setState(deviceChanges);
  await scheduler.waitUntilIdle();

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('the task runs every 15 minutes', async () => {
  await jest.advanceTimersByTimeAsync(44 * MINUTE_MS);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('a failing task is retried after 5, 10 and 20 seconds', async () => {
  runTask.mockRejectedValue(new AppError('unreachable', 'timeout'));
  await scheduler.requestRun();

  await jest.advanceTimersByTimeAsync(35_000);

  expect(runTask).toHaveBeenCalledTimes(4);
});

test.each([401, 403])('status %i pauses the retries', async status => {
  runTask.mockRejectedValue(new AppError('forbidden', 'refused', {status}));
  await scheduler.requestRun();

  await jest.advanceTimersByTimeAsync(14 * MINUTE_MS);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('requests during a run cause one more run', async () => {
  runTask.mockImplementationOnce(() => {
    scheduler.requestRun();
    scheduler.requestRun();
  });

  await scheduler.requestRun();
  await scheduler.waitUntilIdle();

  expect(runTask).toHaveBeenCalledTimes(2);
});
