export const device = {
  channels: {
    reminders: 'Event reminders',
    eventChanges: 'Changes to your events',
    newContent: 'New bars and events',
  },
  selectedPin: 'Selected pin: %{name}',
};
