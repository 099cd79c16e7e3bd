// The forms of Incoming invoices, as entries of form-list.ts.
import { openConsole } from '../support/console';
import { invoicing } from '../support/incoming-invoices';
import { SAMPLES } from '../support/sample-files';

/** Each round gets a scan of its own, which someone else may dismiss first. */
function onScans({ page, ...company }, { withOrder = false } = {}) {
  const { finance, delivered } = company;
  const incoming = finance.incomingInvoices;
  let scan;
  return {
    async open(round) {
      scan = await invoicing(company).addFile(Buffer.concat([SAMPLES.png, Buffer.alloc(round)]), 'scan.png');
      if (withOrder) await incoming.match(scan.id, { requestId: (await delivered()).id });
      await openConsole(page, company, finance, `/incoming-invoices/${scan.id}`);
    },
    once: true,
    adds: async () => (await incoming.list()).items.map(({ entries, closed }) => [entries, closed]),
    conflict: () => incoming.dismiss(scan.id, { comment: 'Not ours' }),
    told: 'Dismissed by Fay Finance',
  };
}

export const INCOMING_FORMS = {
  RecordForm: (company) => ({
    ...onScans(company, { withOrder: true }),
    typed: (round) => ({
      'Invoice number': `Trial ${round}`,
      Amount: '1000',
      'Invoice date': company.day(),
      'Due date': company.day(14),
    }),
    submit: 'Record invoice',
  }),
  DismissDrawer: (company) => ({
    ...onScans(company),
    opener: 'Dismiss',
    typed: (round) => ({ Reason: `Trial ${round}` }),
    submit: 'Dismiss invoice',
  }),
  StartRequestDrawer: (company) => ({
    ...onScans(company),
    opener: 'Start a request',
    typed: (round) => ({
      Title: `Trial ${round}`,
      'Who made the purchase': ['Rita'],
      'Cost centre': 'WS',
      Amount: '80',
    }),
    shown: () => 'was started for',
    submit: 'Submit request',
    adds: () => company.requester.requests.list(),
  }),
};
