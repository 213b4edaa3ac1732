const DIACRITIC_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'‘’ʼ`´]/g;
const AND_SYMBOL_PATTERN = /\s*[&+]\s*/g;

/** Returns text in lower case, without accents or apostrophes, and with "&" and "+" as "and". */
export function normaliseText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITIC_OR_APOSTROPHE_PATTERN, '')
    .replace(AND_SYMBOL_PATTERN, ' and ');
}
