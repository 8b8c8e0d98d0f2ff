const LATIN_ACCENTS = /[\u0300-\u036f]/g;

/**
 * Returns the form in which names are compared: lower case, single spaces, no Latin accents.
 * Indic vowel signs stay, because they distinguish words (दाल and दिल).
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
