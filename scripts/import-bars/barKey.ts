import { normaliseText, type BarFields } from '@bramble/core';

/** Returns a string that is equal for two bars exactly when they count as duplicates. */
export function getBarKey({ name, postcode }: Pick<BarFields, 'name' | 'postcode'>): string {
  return `${postcode} ${normaliseText(name).replace(/\s+/g, ' ')}`;
}
