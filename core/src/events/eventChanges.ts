import type { EventFields } from '../schemas/event';

/** Returns whether an edit changes the time or venue of an event that is not wholly in the past. */
export function shouldNotifyFollowers(before: EventFields, after: EventFields, now: Date): boolean {
  if (before.endAt < now && after.endAt < now) {
    return false;
  }
  return (
    before.startAt.getTime() !== after.startAt.getTime() ||
    before.endAt.getTime() !== after.endAt.getTime() ||
    before.barId !== after.barId ||
    before.venueText !== after.venueText
  );
}
