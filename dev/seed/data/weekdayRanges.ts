/** The values of OpeningHours.day that each range covers. Day 0 is Sunday. */
export const WEEKDAY_RANGES = {
  'Mon-Fri': [1, 2, 3, 4, 5],
  'Mon-Sat': [1, 2, 3, 4, 5, 6],
  'Mon-Sun': [1, 2, 3, 4, 5, 6, 0],
  'Tue-Sat': [2, 3, 4, 5, 6],
  'Tue-Sun': [2, 3, 4, 5, 6, 0],
  'Wed-Sat': [3, 4, 5, 6],
  'Wed-Sun': [3, 4, 5, 6, 0],
  'Thu-Sat': [4, 5, 6],
  'Fri-Sat': [5, 6],
  'Sat-Sun': [6, 0],
  'Sun-Thu': [0, 1, 2, 3, 4],
  Sun: [0],
};
