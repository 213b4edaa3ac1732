/** Orders strings by code unit. localeCompare is too slow on Hermes to call in a sort. */
export function compareStrings(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}
