/** A reference with check digits, by which the supplier's system books a payment by itself. */
export interface StructuredReference {
  /** ISO 11649, which starts with RF, Belgium's, or that of a Swiss QR bill. */
  scheme: 'iso' | 'belgian' | 'swiss';
  value: string;
}

function isIso(value: string): boolean {
  if (!/^RF\d\d[A-Z\d]{1,21}$/.test(value)) return false;
  const digits = (value.slice(4) + value.slice(0, 4)).replace(/[A-Z]/g, (letter) => String(parseInt(letter, 36)));
  return BigInt(digits) % 97n === 1n;
}

const isBelgian = (value: string) =>
  /^\d{12}$/.test(value) && (Number(value.slice(0, 10)) % 97 || 97) === Number(value.slice(10));

/** A Swiss account that takes only payments with a QR reference. */
export const isQrIban = (iban: string) => /^(CH|LI)\d\d3[01]/.test(iban);

/** Null if the check digits are wrong. The reference is then sent as ordinary text. */
export function structuredReference(text: string, iban: string): StructuredReference | null {
  const value = text.replace(/\s/g, '').toUpperCase();
  if (isIso(value)) return { scheme: 'iso', value };
  if (isQrIban(iban) && /^\d{27}$/.test(value)) return { scheme: 'swiss', value };
  const digits = value.replace(/[+*/]/g, '');
  return iban.startsWith('BE') && isBelgian(digits) ? { scheme: 'belgian', value: digits } : null;
}
