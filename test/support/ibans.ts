export const OWN_ACCOUNT = { iban: 'DE89370400440532013000', bic: 'COBADEFFXXX', holder: 'Aldergate Works GmbH' };

/** A valid German IBAN for an account number. */
export function ibanOf(account: number) {
  const bban = `37040044${String(account).padStart(10, '0')}`;
  const digits = `${bban}131400`;
  return `DE${String(98n - (BigInt(digits) % 97n)).padStart(2, '0')}${bban}`;
}
