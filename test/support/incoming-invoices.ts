import { ublInvoice } from './e-invoices';

export function invoiceForm(bytes, name = 'invoice.xml') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** Short ways to add e-invoices from the test company's supplier. As they are, they bill its usual order of 1,000. */
export function invoicing({ finance, day }) {
  let serial = 5000;
  const valuesFor = (order, values) => ({
    number: `RE-${++serial}`,
    issuedOn: day(),
    dueDate: day(14),
    orderReference: order?.number,
    taxRate: '0',
    lines: [
      { description: 'Vice', quantity: '3', unitPrice: '250' },
      { description: 'Soft jaws', quantity: '5', unitPrice: '50' },
    ],
    ...values,
  });
  const xmlFor = (order, values) => ublInvoice(valuesFor(order, values));
  const addFile = async (bytes, name) => (await finance.incomingInvoices.add(invoiceForm(bytes, name))).items[0];
  return { valuesFor, xmlFor, addFile, add: (order, values) => addFile(xmlFor(order, values)) };
}

export const lumpSum = (unitPrice) => ({ lines: [{ description: 'Goods', quantity: '1', unitPrice }] });
