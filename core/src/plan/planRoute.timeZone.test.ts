import { planRoute } from './planRoute';
import { buildBar, buildDailyHours } from '../../../tests/support/builders';

const KM_PER_LATITUDE_DEGREE = 111.195;
const FRIDAY_EVENING = '2027-01-08T19:00Z';

/** Bars lie on one meridian, offsetKm north of a common origin. 0.37 km is a 6-minute walk. */
function buildBarAt(id, offsetKm, hours = buildDailyHours('17:00', '03:00')) {
  return buildBar({ id, lat: 51.5 + offsetKm / KM_PER_LATITUDE_DEGREE, hours });
}

function planHourlyRoute(bars, startAt = FRIDAY_EVENING) {
  return planRoute({ bars, startAt: new Date(startAt), stayMinutes: 60 });
}

function getBarIds({ stops }) {
  return stops.map(({ bar }) => bar.id);
}

describe('a feasible plan', () => {
  test('orders six bars for the least walking', () => {
    const bars = [0, 3, 5, 1, 4, 2].map((index) => buildBarAt(String(index), index * 0.2));

    expect(getBarIds(planHourlyRoute(bars))).toEqual(['0', '1', '2', '3', '4', '5']);
  });

  test('continues across midnight', () => {
    const fridayHours = [{ day: 5, open: '18:00', close: '02:00' }];
    const bars = [buildBarAt('first', 0, fridayHours), buildBarAt('second', 0.37, fridayHours)];

    expect(planHourlyRoute(bars, '2027-01-08T23:30Z').stops).toMatchObject([
      {
        walkingMinutes: 0,
        arriveAt: new Date('2027-01-08T23:30Z'),
        leaveAt: new Date('2027-01-09T00:30Z'),
      },
      {
        walkingMinutes: 6,
        arriveAt: new Date('2027-01-09T00:36Z'),
        leaveAt: new Date('2027-01-09T01:36Z'),
      },
    ]);
  });

  test('starts at an early-closing bar although the route is longer', () => {
    const bars = [
      buildBarAt('south', 0),
      buildBarAt('early', 0.7, buildDailyHours('12:00', '20:00')),
      buildBarAt('north', 1),
    ];

    expect(getBarIds(planHourlyRoute(bars))).toEqual(['early', 'north', 'south']);
  });

  test('allows a stay that spans two touching entries', () => {
    const hours = [...buildDailyHours('18:00', '00:00'), ...buildDailyHours('00:00', '03:00')];
    const bars = [buildBarAt('first', 0, hours), buildBarAt('second', 0.37, hours)];

    expect(planHourlyRoute(bars, '2027-01-08T23:30Z').kind).toBe('feasible');
  });

  test('marks a bar without listed hours', () => {
    const { stops } = planHourlyRoute([buildBarAt('listed', 0), buildBarAt('unlisted', 1, [])]);

    expect(stops).toMatchObject([{ hasUnlistedHours: false }, { hasUnlistedHours: true }]);
  });

  test.each([
    [30, false, 1.85],
    [31, true, 1.9],
  ])('a %i-minute walk has isTransportSuggested %s', (walkingMinutes, expected, offsetKm) => {
    const { stops } = planHourlyRoute([buildBarAt('first', 0), buildBarAt('second', offsetKm)]);

    expect(stops[1]).toMatchObject({ walkingMinutes, isTransportSuggested: expected });
  });

  test('omits a bar that was archived after planning', () => {
    const bars = [buildBarAt('first', 0), buildBar({ status: 'archived' }), buildBarAt('last', 1)];

    expect(getBarIds(planHourlyRoute(bars))).toEqual(['first', 'last']);
  });
});

describe('an infeasible plan', () => {
  test.each([
    [{ kind: 'opensLater', opensAt: '23:00' }, buildDailyHours('23:00', '05:00')],
    [{ kind: 'opensLater', opensAt: '00:30' }, buildDailyHours('00:30', '05:00')],
    [{ kind: 'closesTooEarly', closesAt: '19:30' }, buildDailyHours('12:00', '19:30')],
    [{ kind: 'closesTooEarly', closesAt: '18:00' }, buildDailyHours('12:00', '18:00')],
    [{ kind: 'closedThatDay' }, [{ day: 4, open: '18:00', close: '02:00' }]],
  ])('names the blocking bar with reason %j', (reason, hours) => {
    const bar = buildBarAt('blocking', 0.37, hours);

    const result = planHourlyRoute([buildBarAt('open', 0), bar]);

    expect(result).toEqual({ kind: 'infeasible', bar, reason });
  });

  test('names the second of two bars that each fit only as the first stop', () => {
    const hours = buildDailyHours('12:00', '20:30');
    const bars = [buildBarAt('first', 0, hours), buildBarAt('second', 0.37, hours)];

    expect(planHourlyRoute(bars)).toMatchObject({
      bar: { id: 'second' },
      reason: { kind: 'closesTooEarly', closesAt: '20:30' },
    });
  });
});

test.each([
  ['starts', 'infeasible', '2027-03-28T00:00Z', '02:30'],
  ['ends', 'feasible', '2027-10-30T23:00Z', '02:00'],
])('126 minutes from midnight as summer time %s is %s', (_, expected, startAt, close) => {
  const hours = buildDailyHours('18:00', close);
  const bars = [buildBarAt('first', 0, hours), buildBarAt('second', 0.37, hours)];

  expect(planHourlyRoute(bars, startAt).kind).toBe(expected);
});

test('planRoute returns no route when only one bar is still published', () => {
  const bars = [buildBar(), buildBar({ status: 'archived' })];

  expect(planHourlyRoute(bars)).toEqual({ kind: 'tooFewBars' });
});

test('planRoute rejects more than six bars', () => {
  const bars = Array.from({ length: 7 }, () => buildBar());

  expect(() => planHourlyRoute(bars)).toThrow('bars has 7 items; expected at most 6');
});
