import { findNextEventDate, getCalendarMonths, getDayEvents, getDefaultDate } from './calendar';
import { groupEventsByDay } from './eventDays';
import { buildEvent } from '../../../tests/support/builders';
import { getLondonTime } from '../time/londonTime';

const masterclass = buildEvent({ category: 'masterclass', startAt: new Date('2027-01-15T18:00Z') });
const party = buildEvent({
  category: 'party',
  startAt: new Date('2027-01-15T22:00Z'),
  endAt: new Date('2027-01-16T03:00Z'),
});
const festival = buildEvent({
  category: 'festival',
  startAt: new Date('2027-03-05T12:00Z'),
  endAt: new Date('2027-03-07T22:00Z'),
});

function buildQuery({ now = new Date('2027-01-08T12:00Z'), ...filters } = {}) {
  return {
    eventsByDate: groupEventsByDay([festival, party, masterclass]),
    categories: [],
    eventIds: null,
    now,
    today: getLondonTime(now).date,
    ...filters,
  };
}

describe('getDayEvents', () => {
  test.each([
    ['no filter', {}, [masterclass, party]],
    ['two categories', { categories: ['party', 'festival'] }, [party]],
    ['eventIds', { eventIds: new Set([masterclass.id]) }, [masterclass]],
    ['both filters', { categories: ['party'], eventIds: new Set([masterclass.id]) }, []],
  ])('applies %s', (_name, filters, expected) => {
    expect(getDayEvents(buildQuery(filters), '2027-01-15')).toEqual(expected);
  });

  test('omits an event that ended earlier today', () => {
    const query = buildQuery({ now: new Date('2027-01-15T20:01Z') });

    expect(getDayEvents(query, '2027-01-15')).toEqual([party]);
  });

  test.each([
    ['2027-01-15T23:00Z', 0],
    ['2027-01-16T01:00Z', 1],
    ['2027-01-16T03:01Z', 0],
  ])('at %s, the day after a 22:00-03:00 event starts has %i events', (now, expectedCount) => {
    const query = buildQuery({ now: new Date(now) });

    expect(getDayEvents(query, '2027-01-16')).toHaveLength(expectedCount);
  });

  test('lists a multi-day event once under today', () => {
    const query = buildQuery({ now: new Date('2027-03-06T12:00Z') });

    expect(getDayEvents(query, '2027-03-06')).toEqual([festival]);
  });

  test('returns nothing for a past day of an event in progress', () => {
    const query = buildQuery({ now: new Date('2027-03-06T12:00Z') });

    expect(getDayEvents(query, '2027-03-05')).toEqual([]);
  });
});

test.each([
  ['2027-01-08', [], '2027-01-15'],
  ['2027-01-08', ['festival'], '2027-03-05'],
  ['2027-03-07', [], '2027-03-07'],
  ['2027-03-08', [], null],
])('findNextEventDate from %s with categories %j is %s', (startDate, categories, expected) => {
  expect(findNextEventDate(buildQuery({ categories }), startDate)).toBe(expected);
});

test.each([
  ['2027-01', '2027-01-08'],
  ['2027-02', '2027-02-01'],
  ['2027-03', '2027-03-05'],
])('getDefaultDate of %s is %s', (month, expected) => {
  expect(getDefaultDate(buildQuery(), month)).toBe(expected);
});

describe('getCalendarMonths', () => {
  test('covers a year when there are no events', () => {
    const months = getCalendarMonths(new Map(), '2027-03-31');

    expect([months[0], months.at(-1), months.length]).toEqual(['2027-03', '2028-02', 12]);
  });

  test('extends to the month of the last event', () => {
    const eventsByDate = groupEventsByDay([buildEvent({ startAt: new Date('2028-06-10T18:00Z') })]);

    expect(getCalendarMonths(eventsByDate, '2027-01-08').at(-1)).toBe('2028-06');
  });
});
