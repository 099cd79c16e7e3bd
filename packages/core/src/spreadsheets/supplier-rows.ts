import { flatSupplier, PostalAddressInput, SupplierInput, type Supplier } from '../model/supplier';
import type { RowValues } from './schemas';
import { columnAt, type Table } from './table';
import { cellText, matchKey } from './text-cells';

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

/** A column called Vendor or Kreditor often holds the suppliers' numbers, which must not replace their names. */
export function withoutNumbersAsNames(table: Table): Table {
  const position = table.positions.get('name');
  if (position === undefined || table.words.plainName.has(matchKey(table.headers[position] ?? ''))) return table;
  const names = columnAt(table, position).flatMap((cell) => cellText(cell) || []);
  if (names.length === 0 || names.some((name) => /\D/.test(name))) return table;
  return { ...table, positions: new Map([...table.positions].filter(([field]) => field !== 'name')) };
}

/** DATEV keeps the two letters that begin a VAT number in a column of their own. */
export function joinedTaxNumber({ taxNumber, taxCountry }: RowValues): string {
  const [number, country] = [String(taxNumber), String(taxCountry).toUpperCase()];
  const lacksCountry = /^[A-Z]{2}$/.test(country) && /\d/.test(number) && !number.toUpperCase().startsWith(country);
  return lacksCountry ? country + number : number;
}
