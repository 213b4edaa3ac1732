import { I18n } from 'i18n-js';

import { en } from './en';

interface PluralForms {
  one: string;
  other: string;
}

/** The dotted path of every string in Strings, such as "map.search". */
type KeyPath<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Strings[Key]>}`;
}[keyof Strings & string];

export type TranslationKey = KeyPath<typeof en>;

const i18n = new I18n({ en }, { locale: 'en' });

// The default replaces placeholders one after another, so it would expand one inside a user's text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

/** Returns the string for key. `values.count` selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

/** Joins the parts that are present with a middle dot, as in "Soho · £££ · Gin". */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into one accessibility label. */
export function joinLabels(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
