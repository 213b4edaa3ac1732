export const LONDON_TIME_ZONE = 'Europe/London';

/** The wall-clock time in London at one instant. */
export interface LondonTime {
  /** yyyy-MM-dd. */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  /** Minutes since midnight, 0 to 1439. */
  minuteOfDay: number;
}

// Cached because Intl constructors are slow on Hermes. date-fns-tz's toZonedTime is not used: it is
// an hour out during the phone's own daylight-saving gap.
const londonFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: LONDON_TIME_ZONE,
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** Returns London's wall-clock time at instant, whatever the time zone of the process. */
export function getLondonTime(instant: Date): LondonTime {
  const [day, month, year, hour, minute] = londonFormat.format(instant).split(/\D+/);
  const date = `${year}-${month}-${day}`;
  return {
    date,
    weekday: new Date(date).getUTCDay(),
    minuteOfDay: Number(hour) * 60 + Number(minute),
  };
}
