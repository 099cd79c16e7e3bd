// Letters that carry their accent inside, so that decomposing leaves them as they are.
const PLAIN_LETTERS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** ASCII with single spaces, as most text is. */
const isPlain = (text: string) => !/[^ -~]| {2}/.test(text);

/**
 * Normalises text for search: lower case, no accents, straight quotes and single spaces. Comments call the result
 * "folded".
 */
export function fold(text: string): string {
  if (isPlain(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ıßøłđħæœς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/\s+/g, ' ');
}

/** How e-mail addresses, departments and codes are matched. Accents still count. */
export function caseless(text: string): string {
  if (isPlain(text)) return text.toLowerCase();
  // The Turkish İ lowers to an i with a second dot.
  return text.normalize('NFC').toUpperCase().toLowerCase().replaceAll('i\u0307', 'i');
}

/** Invoice numbers are searched and sorted without their case and spacing. */
export function referenceKey(reference: string): string {
  return caseless(reference).replace(/\s/g, '');
}
