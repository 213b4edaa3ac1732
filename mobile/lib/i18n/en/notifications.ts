export const notifications = {
  accountDeleted: 'Your account has been deleted',
  signedOut: 'You’ve been signed out',
  reminder: {
    sameDay: 'Starts %{time}',
    laterDay: 'Starts %{time} on %{weekday}',
  },
  push: {
    newBar: { title: 'New bar: %{name}', body: 'Just added to the guide. Take a look.' },
    newEvent: { title: 'New event: %{name}', body: 'Follow it and we’ll remind you.' },
    eventChanged: { title: 'Change of plan: %{name}', body: 'Check the latest time and venue.' },
    eventCancelled: { title: 'Cancelled: %{name}', body: 'Sorry, this one isn’t going ahead.' },
  },
  summary: {
    title: '%{count} new in Bramble',
    body: '%{names} and %{remainingCount} more',
  },
};
