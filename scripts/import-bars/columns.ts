export const REQUIRED_COLUMNS = ['name', 'address', 'postcode', 'lat', 'lng'] as const;
export const DAY_COLUMNS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export const COLUMNS = [
  ...REQUIRED_COLUMNS,
  'description',
  'price',
  'tags',
  'photos',
  'neighbourhood',
  ...DAY_COLUMNS,
] as const;

export type Column = (typeof COLUMNS)[number];

const COLUMN_ALIASES: Partial<Record<Column, string[]>> = {
  lat: ['latitude'],
  lng: ['longitude', 'long', 'lon'],
  neighbourhood: ['neighborhood'],
  mon: ['monday'],
  tue: ['tuesday', 'tues'],
  wed: ['wednesday', 'weds'],
  thu: ['thursday', 'thurs', 'thur'],
  fri: ['friday'],
  sat: ['saturday'],
  sun: ['sunday'],
};

/** Returns the column that heading names, ignoring case, spaces, quotes, hyphens and underscores. */
export function findColumn(heading: string): Column | null {
  const key = heading.toLowerCase().replace(/[\s"_-]/g, '');
  return COLUMNS.find((column) => column === key || COLUMN_ALIASES[column]?.includes(key)) ?? null;
}
