import { createFakeClock } from './createFakeClock';

it('runs timers in order, each at its due time', () => {
  const clock = createFakeClock(1000);
  const callTimes: number[] = [];
  clock.startTimer(() => callTimes.push(clock.getNow()), 300);
  clock.startTimer(() => callTimes.push(clock.getNow()), 100);

  clock.advance(500);

  expect(callTimes).toEqual([1100, 1300]);
});

it('does not run a timer before its due time', () => {
  const clock = createFakeClock(0);
  const callback = jest.fn();
  clock.startTimer(callback, 100);

  clock.advance(99);

  expect(callback).not.toHaveBeenCalled();
});

it('does not run a canceled timer', () => {
  const clock = createFakeClock(0);
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, 100);

  cancelTimer();
  clock.advance(100);

  expect(callback).not.toHaveBeenCalled();
});

it('runs a timer that another timer starts during the same advance', () => {
  const clock = createFakeClock(0);
  const callback = jest.fn();
  clock.startTimer(() => clock.startTimer(callback, 100), 100);

  clock.advance(200);

  expect(callback).toHaveBeenCalledTimes(1);
});
