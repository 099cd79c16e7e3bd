// The forms of bank files, as entries of form-list.ts.
import { daysBetween } from '@countersign/core';
import { banking } from '../support/bank-files';
import { statements } from '../support/bank-statements';
import { openConsole } from '../support/console';

const allFiles = async ({ bankFiles }) =>
  Promise.all((await bankFiles.list()).items.toReversed().map(({ id }) => bankFiles.get(id)));

/** Each round gets a file of its own, which someone else may cancel first. */
function onFiles({ page, ...company }, prepare = (file) => file) {
  const bank = banking(company);
  const { finance } = company;
  let file;
  return {
    async open() {
      file = await bank.send(await bank.payable());
      await prepare(file, bank);
      await openConsole(page, company, finance, `/bank/files/${file.id}`);
    },
    adds: () => allFiles(finance),
    keepsFirst: 'Your first try was saved',
    conflict: () => finance.bankFiles.cancel(file.id, { comment: 'Late' }),
    told: 'This bank file was cancelled',
  };
}

export const BANK_FORMS = {
  MakeFileDrawer({ page, ...company }) {
    const bank = banking(company);
    const { finance, day, pay } = company;
    let request;
    return {
      async open() {
        request = await bank.payable();
        await openConsole(page, company, finance, `/invoices?q=${request.number}`);
        await page.getByRole('checkbox', { name: /^Pay INV/ }).check();
      },
      opener: 'Make bank file',
      typed: (round) => ({ 'Pay on': day(round) }),
      shown: () => 'Bank file for',
      submit: 'Download file',
      adds: () => allFiles(finance),
      stored: async () => (await allFiles(finance)).map(({ executeOn }) => daysBetween(day(), executeOn)),
      keepsFirst: 'Your first try had already made this file',
      conflict: () => pay(request, '250'),
      told: 'None of these invoices can go into a bank file',
    };
  },
  ConfirmFileDrawer(company) {
    const { clock, day, finance } = company;
    // Each file is made some days back, so that its round can be told from the day on which it was paid.
    const daysBack = (days) => clock.advance(-days * 86_400_000);
    const form = onFiles(company);
    return {
      ...form,
      async open() {
        await banking(company).open();
        daysBack(6);
        await form.open();
        daysBack(-6);
      },
      opener: 'Confirm payment',
      typed: (round) => ({ 'Paid on': day(-round) }),
      shown: () => 'Confirmed by Fay Finance',
      submit: 'Confirm',
      stored: async () =>
        (await allFiles(finance)).flatMap(({ transfers: [{ paidOn }] }) => (paidOn ? daysBetween(paidOn, day()) : [])),
    };
  },
  ReasonDrawer: (company) => ({
    ...onFiles(company, (file, bank) => bank.xmlOf(file)),
    opener: 'Cancel file',
    typed: (round) => ({ 'How do you know that the bank will not pay?': `Trial ${round}` }),
    submit: 'Cancel file',
  }),
  ResolveAlertDrawer({ page, ...company }) {
    const { finance, admin } = company;
    let alert;
    return {
      async open() {
        for (const { id, resolved } of (await finance.bankStatements.alerts()).items)
          if (!resolved) await admin.bankStatements.resolveAlert(id, { comment: 'Earlier' });
        alert = await statements(company).alert();
        await openConsole(page, company, finance, '/bank/statements');
      },
      opener: 'Mark as dealt with',
      typed: (round) => ({ 'What was done about it?': `Trial ${round}` }),
      submit: 'Mark as dealt with',
      adds: () => finance.bankStatements.alerts(),
      keepsFirst: 'Fay Finance had already dealt with it',
      conflict: () => admin.bankStatements.resolveAlert(alert.id, { comment: 'Late' }),
      told: 'Ada Admin had already dealt with it',
    };
  },
};
