import type { Api } from '@countersign/client';
import { addDays, formatDay } from '@countersign/core';
import { found } from '../../apps/server/src/platform/http/refused';
import { ciiInvoice, facturXInvoice, ublInvoice } from '../../test/support/e-invoices';
import { plainPdf } from '../plain-pdf';
import { COMPANY, POLICY, SUPPLIERS } from './company';
import type { World } from './plot';

const WITH_TAX = 1.19;

const supplierNamed = (name: string | undefined) => found(SUPPLIERS.find((supplier) => supplier.name === name));

/** The newest order with this title, as its supplier would bill it. */
async function orderTitled({ requests }: Api, q: string, markUp = 1) {
  const { id, supplier } = found((await requests.list({ q, status: 'approved' })).items[0]);
  const { number, total, estimatedTotal, lines } = await requests.get(id);
  const ofEstimate = (markUp * Number(total.amount)) / WITH_TAX / Number(estimatedTotal);
  return {
    orderReference: number,
    ordered: total.amount,
    currency: total.currency,
    seller: supplierNamed(supplier?.name),
    lines: lines.map(({ description, quantity, estUnitPrice }) => ({
      description,
      quantity,
      unitPrice: (Number(estUnitPrice) * ofEstimate).toFixed(2),
    })),
  };
}

/** Three e-invoices that agree with their orders, and four invoices that each need a look. */
export async function addIncomingInvoices({ as, financeIds, today }: World): Promise<void> {
  const finance = await as(found(financeIds[0]));
  const issuedOn = addDays(today(), -2);
  const usual = {
    issuedOn,
    dueDate: addDays(issuedOn, 30),
    buyer: { name: COMPANY.company, taxNumber: POLICY.taxNumber },
  };
  const office = { ...usual, ...(await orderTitled(finance, 'Standing desks')) };
  const stand = { ...usual, ...(await orderTitled(finance, 'Trade fair stand')) };
  const scopes = { ...usual, ...(await orderTitled(finance, 'Oscilloscopes', 1.08)) };
  const racking = await orderTitled(finance, 'Pallet racking');
  const desks = { ...office, number: 'F-20418', lines: office.lines.slice(0, 1), discount: { percent: '2', days: 10 } };

  const files = {
    'F-20418.xml': ublInvoice(desks),
    'F-20431.xml': ublInvoice({ ...office, number: 'F-20431', lines: office.lines.slice(1) }),
    'XRechnung 7735.xml': ciiInvoice({ ...stand, number: 'RE-7735', lines: stand.lines.slice(0, 1) }),
    'LL-90562.xml': ublInvoice({ ...scopes, number: 'LL-90562' }),
    'F-20418 copy.pdf': facturXInvoice(desks),
    'CT-5519.xml': ciiInvoice({
      ...usual,
      number: 'CT-5519',
      seller: supplierNamed('Calloway Tools'),
      lines: [{ description: 'Emergency repair of the milling spindle', quantity: '1', unitPrice: '640.00' }],
    }),
    'Invoice 66204.pdf': plainPdf([
      racking.seller.name,
      `VAT number: ${racking.seller.taxNumber}`,
      '',
      'Invoice number: 66204',
      `Invoice date: ${formatDay(issuedOn)}`,
      '',
      ...racking.lines.map(({ quantity, description }) => `${quantity} × ${description}`),
      '',
      `Total: ${racking.currency} ${racking.ordered}`,
    ]),
  };
  for (const [name, bytes] of Object.entries(files)) {
    const form = new FormData();
    form.set('file', new Blob([bytes]), name);
    await finance.incomingInvoices.add(form);
  }
}
