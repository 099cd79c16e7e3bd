import { caseless, fold } from './text-matching';

/**
 * What tax numbers are compared by: their letters and digits, so `BE0123.456.749` is `BE0123456749`.
 * Null for one with no digit, such as `Exempt`, which identifies nobody.
 */
export function taxKeyOf(taxNumber: string): string | null {
  const key = fold(taxNumber).replace(/[^\p{L}\p{N}]/gu, '');
  return /\p{Nd}/u.test(key) ? key : null;
}

interface Identity {
  name: string;
  taxNumber: string;
}

/**
 * Picks the supplier that an imported row means from those with its tax number, or undefined if that is unclear. There
 * can be several, since release 0.1.0 treated two spellings of a number as different. They are narrowed down by name,
 * then by the number's spelling, then to the only active one.
 */
export function holderMeant<Holder extends Identity & { active: boolean }>(
  row: Identity,
  holders: readonly Holder[],
): Holder | undefined {
  const named = holders.filter(({ name }) => fold(name) === fold(row.name));
  const spelt = named.filter(({ taxNumber }) => caseless(taxNumber) === caseless(row.taxNumber));
  const active = (named.length > 0 ? named : holders).filter((holder) => holder.active);
  return [holders, named, spelt, active].find((candidates) => candidates.length === 1)?.[0];
}
