export const profile = {
  home: 'Home: %{name}',
  editorConsole: 'Editor Console',
  guest: {
    title: 'Make Bramble yours',
    message: 'Save bars, follow events and share what you thought.',
  },
  distance: {
    title: 'Distance',
    km: { symbol: 'km', name: 'Kilometres' },
    mi: { symbol: 'mi', name: 'Miles' },
  },
  notifications: {
    title: 'Notifications',
    notifyNewBars: 'New bars',
    notifyNewEvents: 'New events',
    notifyReminders: 'Event reminders',
    off: {
      title: 'Notifications are off',
      message: 'You’ll miss these alerts.',
      action: 'Turn on',
    },
  },
  reminderLead: {
    title: 'When to remind you',
    '1h': { label: '1 hour', description: '1 hour before' },
    '1d': { label: '1 day', description: '1 day before' },
    both: { label: 'Both', description: 'Both 1 hour and 1 day before' },
  },
  signOut: {
    action: 'Sign out',
    title: {
      zero: 'Everything has now been sent',
      one: '1 change hasn’t been sent',
      other: '%{count} changes haven’t been sent',
    },
    message: 'Unsent changes stay on this phone, and go through when you next sign in here.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  edit: {
    action: 'Edit',
    title: 'Edit profile',
    addPhoto: 'Add photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    home: 'Home neighbourhood',
    homeHint: 'Listed first when you explore by neighbourhood.',
    noHome: 'No home neighbourhood',
    email: 'Signed in as %{email}. Other members never see your email.',
    save: 'Save profile',
  },
  blocked: {
    title: 'Blocked members',
    introduction: 'You don’t see these members’ reviews. They aren’t told.',
    unblock: 'Unblock',
    unblockMember: 'Unblock %{name}',
    unblocked: '%{name} is unblocked',
    empty: {
      title: 'Nobody blocked',
      message: 'Rather not see someone’s reviews? Tap Block under any of them.',
      action: 'Back to Profile',
    },
  },
  about: {
    title: 'About',
    tagline: 'A guide to London’s cocktail bars and mixology events.',
    version: 'Version %{version}',
    contact: 'Contact us',
    credits: 'Data credits',
    maps: { title: 'Maps', credit: '© Mapbox. © OpenStreetMap contributors.' },
    postcodes: {
      title: 'Postcodes',
      credit:
        'Contains Ordnance Survey data © Crown copyright and database right 2025. ' +
        'Contains Royal Mail data © Royal Mail copyright and database right 2025. ' +
        'Contains National Statistics data © Crown copyright and database right 2025. ' +
        'Licensed under the Open Government Licence v3.0.',
    },
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    introduction: 'We’ll remove all of this for good.',
    profile: {
      title: 'Your profile and sign-in',
      detail: 'Name, photo, email and settings',
    },
    savedBars: {
      title: { one: '1 saved bar', other: '%{count} saved bars' },
      detail: 'And any night you’ve planned',
    },
    followedEvents: {
      title: { one: '1 followed event', other: '%{count} followed events' },
      detail: 'All reminders and notifications stop',
    },
    reviews: {
      title: { one: '1 review', other: '%{count} reviews' },
      detail: 'Your stars leave each bar’s rating',
    },
    moderation: {
      title: 'Blocks and reports',
      detail: 'Those you made, and any about you',
    },
    offline: {
      title: 'You need a connection',
      message: 'We can’t delete an account offline.',
    },
    submit: 'Delete my account',
    confirmation: {
      title: 'Delete your account?',
      message: 'We won’t be able to bring any of it back.',
      confirm: 'Delete for good',
      cancel: 'Keep my account',
    },
  },
};
