import { flatSupplier, PostalAddressInput, SupplierInput, type Supplier } from '../model/supplier';
import { fold } from '../text-matching';
import type { RowValues } from './schemas';

// A row has a column for each part of the address, and holds its payment days as text, like all its numbers.

export const SupplierRow = SupplierInput.omit({ address: true }).extend({
  ...PostalAddressInput.shape,
  paymentDays: SupplierInput.shape.paymentDays
    .unwrap()
    .transform((days) => days?.toString() ?? null)
    .optional(),
});

export const CreditorNumberRow = SupplierInput.pick({ name: true, taxNumber: true, creditorNumber: true });

export function supplierToRow(supplier: Supplier): object {
  return { ...flatSupplier(supplier), paymentDays: supplier.paymentDays?.toString() ?? null };
}

export function rowToSupplierInput({ street, postcode, town, country, paymentDays, ...rest }: RowValues): object {
  const parts = Object.entries({ street, postcode, town, country }).filter(([, part]) => part !== undefined);
  return {
    ...rest,
    address: Object.fromEntries(parts),
    ...(paymentDays !== undefined && { paymentDays: paymentDays === null ? null : Number(paymentDays) }),
  };
}

/** The house number goes before or after the street, as its column does. */
export function joinedStreet(
  { street, houseNumber, street2 }: RowValues,
  positions: ReadonlyMap<string, number>,
): string {
  const numberFirst = (positions.get('houseNumber') ?? Infinity) < (positions.get('street') ?? 0);
  const firstLine = (numberFirst ? [houseNumber, street] : [street, houseNumber]).filter(Boolean).join(' ');
  const lines = [firstLine, street2].join('\n').split(/[\r\n]/);
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n')
    .replace(/,?\n/g, ', ');
}

const AT_ONCE =
  /^((due |payable )?(up)?on receipt|(due )?immediate(ly| payment)?|sofort( fallig| netto)?|a reception|comptant)$/;

/** With a leading zero, such as `0001`, it is a ledger's key for some terms and not a number of days. */
const NET_DAYS =
  /^(?:[\d.,]+ ?[%/]+ ?\d+,? (?=n))?(?:(?:netto|net|n)[ /]?)?(0|[1-9]\d*)(?:[.,]0+)? ?(?:d|days?|tagen?|jours?|dias|dagen)?(?: net(?:to|s)?)?$/;

/** The days in terms such as `30`, `Net 30` or `2/10 net 30`. Terms that count from the month's end have none. */
export function readPaymentDays(text: string): string | undefined {
  const terms = fold(text);
  return AT_ONCE.test(terms) ? '0' : NET_DAYS.exec(terms)?.[1];
}
