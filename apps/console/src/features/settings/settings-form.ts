import { BankAccountInput, CompanyChange, formatIban, type Company } from '@countersign/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

/** The account's parts are fields of their own, so that each is merged by itself. An empty IBAN means no account. */
export const SettingsForm = CompanyChange.omit({ bankAccount: true }).extend({
  iban: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(BankAccountInput.shape.iban.nullable()),
  bic: BankAccountInput.shape.bic,
  accountHolder: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(BankAccountInput.shape.holder.nullable()),
});
type SettingsForm = z.infer<typeof SettingsForm>;

export type SettingsControl = Control<z.input<typeof SettingsForm>, unknown, SettingsForm>;

export const accountValues = ({ bankAccount }: Company) => ({
  iban: formatIban(bankAccount?.iban ?? ''),
  bic: bankAccount?.bic ?? '',
  accountHolder: bankAccount?.holder ?? '',
});

export function changeOf({ iban, bic, accountHolder, ...change }: SettingsForm): CompanyChange {
  return { ...change, bankAccount: iban === null ? null : { iban, bic, holder: accountHolder ?? change.name ?? '' } };
}
