export const guide = {
  sections: 'My Guide sections',
  savedBars: 'Saved Bars',
  myEvents: 'My Events',
  empty: {
    title: 'Nothing saved yet',
    message: 'Tap the bookmark on any bar to keep it here, even when you have no signal.',
  },
  guest: {
    savedBars: {
      title: 'Keep your favourites close',
      message: 'Sign in to save bars and plan a night out.',
    },
    myEvents: {
      title: 'Never miss a good night',
      message: 'Sign in to follow events and get a reminder before they start.',
    },
  },
};
