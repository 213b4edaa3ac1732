import type { EventCategory } from '@bramble/core';

export const events = {
  categories: {
    party: 'Party',
    takeover: 'Take-over',
    masterclass: 'Masterclass',
    festival: 'Festival',
    other: 'Other',
  } satisfies Record<EventCategory, string>,
  states: { inProgress: 'On now', ended: 'Ended', cancelled: 'Cancelled' },
  count: { zero: 'No events', one: '1 event', other: '%{count} events' },
  openCalendar: 'See what’s on',
  schedule: {
    range: '%{start} to %{end}',
    midnight: 'midnight',
    multiDay: 'Starts %{start}, ends %{end}',
  },
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    today: 'Today',
    savedOnly: 'Saved only',
    guest: {
      title: 'Keep your own calendar',
      message: 'Sign in to follow events and get a reminder before they start.',
    },
    goToDate: 'Go to %{date}',
    laterEvent: { title: 'A quiet one', message: 'The next event is on %{date}.' },
    laterMatch: { title: 'Not on this day', message: 'The next match is on %{date}.' },
    noMatches: {
      title: 'No events match',
      message: 'Nothing fits your filters from this day on.',
      action: 'Show all events',
    },
    noEvents: {
      title: 'Nothing planned yet',
      message: 'New events appear here as soon as they’re announced.',
    },
  },
  detail: {
    about: 'About',
    getTickets: 'Get tickets',
    unlistedVenue: 'Venue no longer listed',
    ended: { title: 'This event has ended', message: 'There’s more to come in the calendar.' },
    cancelled: { title: 'This event is cancelled', message: 'Sorry, this one isn’t going ahead.' },
  },
  missing: {
    title: 'No longer listed',
    message: 'This event has left the guide, but there’s plenty more on.',
  },
  follow: {
    follow: 'Follow',
    following: 'Following',
    remove: 'Remove from My Guide',
    added: 'Added to My Guide',
    removed: 'Removed from My Guide',
  },
  reminders: {
    separator: ' and ',
    offer: 'Follow for reminders',
    turnOn: 'Turn on',
    leads: { '1d': 'a day before', '1h': 'an hour before' },
    scheduled: { title: 'Reminders on', toast: 'We’ll remind you %{leads}.' },
    passed: {
      title: 'No reminder set',
      message: 'The time for reminders has passed',
      toast: 'No reminder is set, as the time for one has passed.',
    },
    disabled: {
      title: 'Reminders off',
      message: 'They’re off for all your events',
      toast: 'No reminder is set, as your event reminders are off.',
      action: 'Turn on reminders',
    },
    permissionMissing: {
      title: 'Notifications off',
      message: 'Allow them so we can remind you',
      toast: 'No reminder is set until you allow notifications.',
      action: 'Turn on notifications',
    },
  },
  atBar: { title: 'Coming up here', showAll: 'Show all %{count} events' },
  myEvents: {
    upcoming: 'Upcoming',
    past: 'Past',
    empty: {
      title: 'Nothing saved yet',
      message: 'Follow an event to keep it here, and we’ll remind you before it starts.',
    },
    noUpcoming: { title: 'Nothing coming up', message: 'Find your next night out.' },
  },
};
