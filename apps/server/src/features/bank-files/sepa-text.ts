import anyAscii from 'any-ascii';

/** Banks compare a holder's name with the account's, and know these spellings. */
const SPELT_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', Ä: 'Ae', Ö: 'Oe', Ü: 'Ue', '&': '+', _: '-' };

const MOST_IN_REMITTANCE = 140;

/** Text in the only characters that every bank takes. It is empty if no letter or digit is left. */
export function sepaText(text: string, maxLength: number): string {
  const spelt = text
    .normalize('NFC')
    .replace(/[äöüÄÖÜ&_]/g, (letter) => SPELT_OUT[letter] ?? letter)
    .replace(/\p{Extended_Pictographic}/gu, ' ');
  const safe = anyAscii(spelt)
    .replace(/[^A-Za-z\d/?:().,'+-]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trimEnd();
  return /[A-Za-z\d]/.test(safe) ? safe : '';
}

/** As many of the texts as fit, whole, and then how many more there are, as in `R-1, R-2, +38`. */
export function remittanceText(texts: readonly string[], fallback: string): string {
  const parts = texts.map((text) => sepaText(text, MOST_IN_REMITTANCE - 8)).filter(Boolean);
  for (let count = Math.min(parts.length, MOST_IN_REMITTANCE); count > 0; count--) {
    const more = texts.length - count;
    const text = [...parts.slice(0, count), ...(more > 0 ? [`+${more}`] : [])].join(', ');
    if (text.length <= MOST_IN_REMITTANCE) return text;
  }
  return sepaText(fallback, MOST_IN_REMITTANCE);
}

export interface SepaAddress {
  town: string;
  lines: string[];
}

const POSTCODE_AND_TOWN = /^(?:[A-Z]{1,2}-)?\d[\d -]{2,6}\d(?: ?[A-Z]{2}(?= ))? (\D+)$/;

/** The company's address is free text, but banks want its town by itself. Null if there is no address. */
export function sepaAddress(address: string): SepaAddress | null {
  const parts = address
    .split(/[\n,]/)
    .map((part) => sepaText(part, 70))
    .filter(Boolean);
  const last = parts.at(-1);
  if (!last) return null;
  const withTown = parts.findLast((part) => POSTCODE_AND_TOWN.test(part)) ?? last;
  const town = sepaText(POSTCODE_AND_TOWN.exec(withTown)?.[1] ?? withTown, 35) || withTown.slice(0, 35);
  const street = sepaText(parts.slice(0, parts.lastIndexOf(withTown)).join(', '), 70);
  return { town, lines: [street, withTown].filter(Boolean) };
}
