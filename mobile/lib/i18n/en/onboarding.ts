export const onboarding = {
  next: 'Next',
  skip: 'Skip',
  notNow: 'Not now',
  bars: {
    title: 'London’s best drinks, a short walk away',
    message: 'Find the cocktail bars around you and see which are open right now.',
  },
  events: {
    title: 'Something good is always on',
    message: 'Masterclasses, take-overs, parties and festivals, all in one calendar.',
  },
  guide: {
    title: 'Keep a guide of your\u00A0own',
    message: 'Save your favourites and plan a night out. It works in basement bars too.',
  },
  nearby: {
    title: 'See what’s around the corner',
    message: 'Share your location to put the nearest bars first. We never store it.',
    allow: 'Use my location',
  },
  alerts: {
    title: 'Never miss a good\u00A0night',
    message: 'Get a nudge before events you follow, and hear when new bars open.',
    allow: 'Turn on notifications',
  },
};
