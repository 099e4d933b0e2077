/** Letters that Unicode normalisation does not decompose, and punctuation that keyboards type differently. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  œ: 'oe',
  æ: 'ae',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '⁄': '/',
};

const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

/** Latin, Greek and Cyrillic accents. Marks of other scripts, such as the Japanese dakuten, distinguish words. */
const COMBINING_ACCENT = /[\u0300-\u036f]/g;

/** Returns `text` in lower case, without accents and with ASCII punctuation. The result is independent of the locale. */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .replace(/″/g, '"')
    .replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT, '')
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character);
}
