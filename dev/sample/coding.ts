import type { World } from './plot';

const ACCOUNTS_BY_CATEGORY = {
  'IT hardware': ['0680', 'Computers'],
  'Lab equipment': ['0440', 'Machines and instruments'],
  Warehouse: ['6710', 'Packing and storage'],
  Safety: ['6130', 'Safety at work'],
  'Print and events': ['6600', 'Advertising'],
  Furniture: ['0650', 'Office furniture'],
  Tooling: ['6845', 'Tools'],
  Software: ['6837', 'Licences'],
} as const;

const TAX_CODES = [
  { code: 'V19', name: 'Input tax, standard rate', rate: '19', taxAccount: '1406' },
  { code: 'V7', name: 'Input tax, reduced rate', rate: '7', taxAccount: '1401' },
  { code: 'V0', name: 'Free of tax', rate: '0' },
  { code: 'RC19', name: 'Reverse charge', rate: '19', reverseCharge: true, taxAccount: '1407' },
];

/** Each category names an account, so the year's invoices are coded as they are recorded. */
export async function enterCodingLists({ as, administratorId, idOf, suppliers }: World): Promise<void> {
  const admin = await as(administratorId);
  for (const [category, [code, name]] of Object.entries(ACCOUNTS_BY_CATEGORY)) {
    const { id: ledgerAccountId } = await admin.ledgerAccounts.create({ code, name });
    await admin.categories.update(idOf(category), { ledgerAccountId });
  }
  for (const taxCode of TAX_CODES) await admin.taxCodes.create(taxCode);
  for (const [position, { id }] of suppliers.entries())
    await admin.suppliers.setCreditorNumber(id, { creditorNumber: String(70_001 + position) });
}
