import { holdIdleWork, whenIdle } from './idle-work';

beforeEach(() => jest.useFakeTimers());

it('runs tasks in order with a frame between them, and waits again after a touch', () => {
  const runs = [];
  whenIdle(
    () => runs.push('twice') < 2,
    () => void runs.push('last')
  );
  jest.advanceTimersByTime(400);
  expect(runs).toEqual(['twice']);

  holdIdleWork();
  jest.advanceTimersByTime(399);
  expect(runs).toEqual(['twice']);
  jest.advanceTimersByTime(100);
  expect(runs).toEqual(['twice', 'twice', 'last']);
});

it('leaves no timer once its tasks are cancelled', () => {
  whenIdle(jest.fn())();
  expect(jest.getTimerCount()).toBe(0);
});

it('goes on after a task fails', () => {
  const next = jest.fn();
  whenIdle(() => JSON.parse('{'), next);
  jest.runAllTimers();
  expect(next).toHaveBeenCalledTimes(1);
});
