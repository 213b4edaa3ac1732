import { formatTime, parseTime } from './timeOfDay';

test.each([
  [0, '00:00'],
  [545, '09:05'],
  [1439, '23:59'],
  [1440, '00:00'],
  [1560, '02:00'],
])('formatTime(%i) is %s', (minuteOfDay, expected) => {
  expect(formatTime(minuteOfDay)).toBe(expected);
});

test.each([
  ['00:00', 0],
  ['09:05', 545],
  ['23:59', 1439],
])('parseTime(%s) is %i', (time, expected) => {
  expect(parseTime(time)).toBe(expected);
});
