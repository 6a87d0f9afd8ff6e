import { createProgressReporter } from '@/progress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('work continues without a timer within its time slice', async () => {
  const listener = jest.fn();

  await createProgressReporter(listener)(0.5);

  expect(listener).not.toHaveBeenCalled();
});

test('work reports and waits for a timer once its time slice is used', () => {
  const listener = jest.fn();
  const reportProgress = createProgressReporter(listener);
  jest.advanceTimersByTime(50);

  void reportProgress(0.5);

  expect(listener).toHaveBeenCalledWith(0.5);
  expect(jest.getTimerCount()).toBe(1);
});
