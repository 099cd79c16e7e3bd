import { addressOf } from './addresses';

export const COMPANY = { company: 'Halden Instruments', currency: 'EUR', timeZone: 'Europe/Berlin' };

export const POLICY = {
  address: 'Am Messfeld 12\n07745 Jena\nGermany',
  taxNumber: 'DE000000100',
  paymentTerms: '30 days net',
  secondApprovalAbove: '15000',
};

export const RATES = { USD: '1.087', GBP: '0.8547', CHF: '0.941' };

export const COST_CENTRES = [
  { code: 'CC-110', name: 'Operations', department: 'Operations', budget: '120000' },
  { code: 'CC-120', name: 'Facilities', department: 'IT', budget: '55000' },
  { code: 'CC-210', name: 'Product design', department: 'Product design', budget: '140000' },
  { code: 'CC-220', name: 'Test lab', department: 'Test lab', budget: '240000' },
  { code: 'CC-310', name: 'Marketing', department: 'Marketing', budget: '125000' },
  { code: 'CC-410', name: 'Support', department: 'Support', budget: '65000' },
] as const;
export type CostCentreCode = (typeof COST_CENTRES)[number]['code'];

/** This year's budget is set to little more than it has used. */
export const NEARLY_SPENT: CostCentreCode = 'CC-310';

/** The only cost centre that has a budget for next year yet. */
export const PLANNED_AHEAD: CostCentreCode = 'CC-410';

/** By category. Each quotes in euros unless its name is followed by a currency. */
const SUPPLIERS_BY_CATEGORY = {
  'IT hardware': ['Kestrel IT', 'Brightline Systems/USD', 'Alder & Finch/GBP', 'Nordbyte'],
  'Lab equipment': ['Lumen Labs', 'Messwerk Jena', 'Präzis Aarau/CHF', 'Corvane Scientific'],
  Warehouse: ['Ostrava Racking', 'Norvik Handling', 'Verpakt BV'],
  Safety: ['Marlow Safety', 'Schutzwerk Kassel', 'Sécurité Lyonnaise'],
  'Print and events': ['Pinewood Print', 'Messebau Adler', 'Studio Ferrante'],
  Furniture: ['Møbelhuset Aarhus', 'Formo Office', 'Biuro Łódź'],
  Tooling: ['Calloway Tools', 'Feinwerk Solingen', 'Officine Brescia'],
  Software: ['Tessellate Software', 'Quillon Licensing'],
};
export type Category = keyof typeof SUPPLIERS_BY_CATEGORY;

/** Requests have the same categories as suppliers. */
export const CATEGORIES = Object.keys(SUPPLIERS_BY_CATEGORY);

/** The tour's cost centre has no owner, so that the tour needs only two people. */
export const OWNERS: Partial<Record<CostCentreCode, string>> = {
  'CC-210': 'Amara Okafor',
  'CC-220': 'Kenji Mori',
  'CC-310': 'Claire Dubois',
};

export const REVIEW_RULES = [
  { name: 'IT', category: 'Software', above: '1000', reviewers: ['Iris Calder', 'Emre Yıldız'] },
  { name: 'Health and safety', category: 'Safety', above: '1500', reviewers: ['Piet Jansen', 'Lena Fischer'] },
  { name: 'Controlling', costCentre: 'CC-310', above: '15000', reviewers: ['Greta Sørensen'] },
];

export const SUPPLIERS = Object.entries(SUPPLIERS_BY_CATEGORY)
  .flatMap(([category, entries]) => entries.map((entry) => ({ category, entry })))
  .map(({ category, entry }, index) => {
    const [name = entry, currency = COMPANY.currency] = entry.split('/');
    return {
      name,
      category,
      currency,
      taxNumber: `EU${String(101 + index).padStart(9, '0')}`,
      email: `sales@supplier-${index + 1}.example`,
      address: addressOf(name),
      paymentDays: [30, 14, 30, 45][index % 4],
    };
  });
