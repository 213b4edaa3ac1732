import { startClock } from './clock';
import { createStores } from '../stores';

afterEach(() => jest.useRealTimers());

test('the clock store updates at the start of the next minute', () => {
  jest.useFakeTimers({ now: new Date('2027-01-15T00:00:50Z') });
  const stores = createStores();
  startClock(stores);

  jest.advanceTimersByTime(10_000);

  expect(stores.clock.getState().londonTime.minuteOfDay).toBe(1);
});
