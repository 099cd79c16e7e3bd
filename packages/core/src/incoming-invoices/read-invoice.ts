import * as z from 'zod';
import { PostalAddress } from '../model/supplier';

const text = z.string().nullable();
const decimal = z.string().regex(/^-?\d+(\.\d+)?$/);
const figure = decimal.nullable();
const day = z.iso.date().nullable();

const charges = z.array(z.object({ reason: text, net: figure, taxRate: figure }));

const ReadLine = z.object({
  description: text,
  details: text,
  itemNumber: text.describe('The seller’s number for the item.'),
  quantity: figure.describe('A credit note’s is negated.'),
  unit: text.describe('A code of UN/ECE Recommendation 20 or 21, such as `H87` for a piece.'),
  unitPrice: figure.describe('For one unit, without tax. A credit note’s keeps its sign.'),
  net: figure.describe('After the line’s own allowances and charges, without tax.'),
  charges: charges.describe('The line’s own. An allowance is negative.'),
  taxRate: figure,
  orderLine: text,
  orderReference: text.describe('Only where the line names an order of its own.'),
});
export type ReadLine = z.infer<typeof ReadLine>;

export const ReadInvoice = z
  .object({
    invoiceNumber: text,
    typeCode: text.describe(
      'A code of UNTDID 1001, such as 380 for an invoice, 384 for a correction or 386 for an advance.',
    ),
    creditNote: z.boolean(),
    issuedOn: day,
    dueDate: day,
    currency: text,

    net: figure,
    tax: figure,
    total: figure.describe('With tax, and before anything prepaid is deducted.'),
    prepaid: figure,
    rounding: figure,
    payable: figure,
    taxRates: z.array(z.object({ rate: figure, category: text, net: figure, tax: figure, exemptionReason: text })),
    charges: charges.describe('Those on the whole invoice, such as freight. An allowance is negative.'),

    sellerName: text,
    sellerTradingName: text,
    sellerTaxNumber: text.describe('The VAT number. A national tax number is among the identifiers.'),
    sellerIdentifiers: z.array(z.object({ kind: z.enum(['tax', 'register', 'other']), id: z.string() })),
    sellerAddress: PostalAddress.nullable(),
    sellerEmail: text,
    buyerName: text,
    buyerTaxNumber: text,
    buyerAddress: PostalAddress.nullable(),

    orderReference: text,
    buyerReference: text,
    deliveryNote: text,
    deliveredOn: day,
    periodFrom: day,
    periodTo: day,
    earlierInvoices: z
      .array(z.object({ invoiceNumber: z.string(), issuedOn: day }))
      .describe('Those that it corrects or credits, or whose advances it deducts.'),

    payeeName: text.describe('Only where the document names a payee beside the seller.'),
    iban: text.describe('The first account that has the form of an IBAN. Its check digits may be wrong.'),
    accounts: z.array(z.object({ number: z.string(), isIban: z.boolean(), holder: text, bic: text })),
    paymentReference: text,
    paymentTerms: text,
    discounts: z
      .array(z.object({ percent: decimal, until: day, base: figure.describe('The amount to which it applies.') }))
      .describe('For early payment, the highest first.'),
    alreadyPaid: z.boolean(),
    directDebit: z.boolean(),

    notes: z.array(z.string()),
    attachmentNames: z.array(z.string()).describe('Files that are embedded in the XML.'),
    lines: z.array(ReadLine),

    mentions: z
      .object({
        requestNumbers: z.array(z.string()).describe('Spelt as Countersign spells them.'),
        taxNumbers: z.array(z.string()).describe('In capitals and without punctuation.'),
        names: z.array(z.string()).describe('What could be the seller’s name, the likeliest first.'),
      })
      .describe('What the text of an ordinary PDF mentions. The buyer’s tax number and name can be among it.'),
  })
  .describe('What a document states, with null where it is silent. A credit note’s amounts are negated.');
export type ReadInvoice = z.infer<typeof ReadInvoice>;

/** Where the values come from: an e-invoice's XML, a PDF's text, or nowhere. */
export type InvoiceSource = 'e_invoice' | 'text' | 'scan';

export const NOTHING_READ: ReadInvoice = {
  invoiceNumber: null,
  typeCode: null,
  creditNote: false,
  issuedOn: null,
  dueDate: null,
  currency: null,
  net: null,
  tax: null,
  total: null,
  prepaid: null,
  rounding: null,
  payable: null,
  taxRates: [],
  charges: [],
  sellerName: null,
  sellerTradingName: null,
  sellerTaxNumber: null,
  sellerIdentifiers: [],
  sellerAddress: null,
  sellerEmail: null,
  buyerName: null,
  buyerTaxNumber: null,
  buyerAddress: null,
  orderReference: null,
  buyerReference: null,
  deliveryNote: null,
  deliveredOn: null,
  periodFrom: null,
  periodTo: null,
  earlierInvoices: [],
  payeeName: null,
  iban: null,
  accounts: [],
  paymentReference: null,
  paymentTerms: null,
  discounts: [],
  alreadyPaid: false,
  directDebit: false,
  notes: [],
  attachmentNames: [],
  lines: [],
  mentions: { requestNumbers: [], taxNumbers: [], names: [] },
};
