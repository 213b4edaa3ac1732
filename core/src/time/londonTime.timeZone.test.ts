import { formatLondonTime, getLondonInstant, getLondonTime } from './londonTime';

test('Date uses the time zone of the Jest project', () => {
  const hoursByTimeZone = { 'Europe/London': 13, 'America/New_York': 8, 'Asia/Tokyo': 21 };
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  expect(new Date('2027-07-09T12:00Z').getHours()).toBe(hoursByTimeZone[timeZone]);
});

test.each([
  ['2027-01-08T00:00Z', { date: '2027-01-08', weekday: 5, minuteOfDay: 0 }],
  ['2027-07-09T17:30Z', { date: '2027-07-09', weekday: 5, minuteOfDay: 1110 }],
  ['2027-07-09T23:30Z', { date: '2027-07-10', weekday: 6, minuteOfDay: 30 }],
])('getLondonTime(%s) is %j', (instant, expected) => {
  expect(getLondonTime(new Date(instant))).toEqual(expected);
});

test('formatLondonTime is correct during the daylight-saving gap of New York', () => {
  expect(formatLondonTime(new Date('2027-03-14T02:30Z'))).toBe('02:30');
});

test.each([
  ['a winter time', '2027-01-08', 19 * 60, '2027-01-08T19:00Z'],
  ['a summer midnight', '2027-07-10', 0, '2027-07-09T23:00Z'],
  ['a time that New York skips', '2027-03-14', 150, '2027-03-14T02:30Z'],
  ['a time that London skips, one hour later', '2027-03-28', 90, '2027-03-28T01:30Z'],
  ['the first minute of summer time', '2027-03-28', 120, '2027-03-28T01:00Z'],
  ['a repeated time, as its first occurrence', '2027-10-31', 90, '2027-10-31T00:30Z'],
  ['the first minute after the repeated hour', '2027-10-31', 120, '2027-10-31T02:00Z'],
])('getLondonInstant resolves %s', (_, date, minuteOfDay, expected) => {
  expect(getLondonInstant(date, minuteOfDay)).toEqual(new Date(expected));
});
