import { caseless, fold } from './text';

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
 * Which of the suppliers with its tax number an imported row means, if that is clear. There are several only where
 * release 0.1.0 took two spellings for two numbers. Then the name decides, and among namesakes the spelling. Failing
 * that, it is the only one that is still active.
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
