/** The countries in the IBAN registry, by the length of their IBANs. */
const COUNTRIES = {
  15: 'no',
  16: 'be',
  18: 'dk fi fk fo gl nl sd',
  19: 'mk si',
  20: 'at ba ee kz lt lu mn xk',
  21: 'ch hr li lv',
  22: 'bg bh cr de gb ge ie me rs va',
  23: 'ae gi il iq om so tl',
  24: 'ad cz es md pk ro sa se sk tn vg',
  25: 'ly pt st',
  26: 'is tr',
  27: 'bi dj fr gr it mc mr sm',
  28: 'al az by cy do gt hn hu lb ni pl sv',
  29: 'br eg ps qa ua',
  30: 'jo kw mu ye',
  31: 'mt sc',
  32: 'lc',
  33: 'ru',
} as Partial<Record<number, string>>;

/** As IBANs are stored and compared: in capitals, without the spaces, points or hyphens that group them. */
export const normalIban = (text: string): string => text.replace(/[\s.-]/g, '').toUpperCase();

/** Whether it has its country's length and the right check digits. */
export function isValidIban(text: string): boolean {
  const iban = normalIban(text);
  if (!/^[A-Z]{2}(?!00|01|99)\d\d[A-Z\d]+$/.test(iban)) return false;
  if (!COUNTRIES[iban.length]?.includes(iban.slice(0, 2).toLowerCase())) return false;
  const digits = (iban.slice(4) + iban.slice(0, 4)).replace(/[A-Z]/g, (letter) => String(parseInt(letter, 36)));
  return BigInt(digits) % 97n === 1n;
}

/** In groups of four, as on a letterhead. */
export const formatIban = (iban: string): string => iban.replace(/.{4}(?=.)/g, '$& ');

/** Enough for its owner to recognise, such as `DE…3000`. Mails have no more than this. */
export const shortIban = (iban: string): string => `${iban.slice(0, 2)}…${iban.slice(-4)}`;
