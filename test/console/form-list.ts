// Every form of the console. forms.test.ts puts each through the same trials, in rounds that are numbered from 1.
import { daysBetween } from '@countersign/core';
import { createCompany } from '../../apps/server/src/features/setup/create-company';
import { issueSetupLink } from '../../apps/server/src/features/setup/first-run';
import { FOUNDING } from '../support/company';
import { openConsole } from '../support/console';
import { openTestInstallation } from '../support/installation';
import { clientFor } from '../support/signing-in';
import { fakeNetwork } from '../support/webhook-receiver';
import { ACCOUNT_FORMS } from './account-forms';
import { CODING_FORMS } from './coding-forms';
import { BANK_FORMS } from './bank-forms';
import { INCOMING_FORMS } from './incoming-forms';

/** The numbers of the rounds that left "Trial 2" or "trial-2" anywhere in the data. */
export const roundsIn = async (data) =>
  [...JSON.stringify(await data).matchAll(/trial[ -](\d)/gi)].map(([, round]) => Number(round)).sort();

/** Round 4 corrects round 3. */
const CURRENCIES = { 1: 'AUD', 2: 'CAD', 3: 'CHF', 4: 'CHF', 5: 'DKK' };

const shortDay = (day) => new Date(day).toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** Each round answers a proposal of its own. The timelines say what was answered. */
const answeringProposal = (company) => ({
  async open() {
    await company.buyer.supplierProposals.send(await company.preApproved(), { name: 'Cedar' });
    await openConsole(company.page, company, company.admin, '/suppliers');
  },
  async adds() {
    const { requests } = company.admin;
    const all = await Promise.all((await requests.list()).items.map(({ id }) => requests.get(id)));
    return all.flatMap(({ timeline }) => timeline);
  },
  async conflict() {
    const [{ id, request }] = (await company.other.supplierProposals.list()).items[0].proposals;
    await company.buyer.supplierProposals.discard(request.id, id);
  },
  told: 'already been answered or withdrawn',
});

/**
 * An entry's name starts with its component's. It is given the company, and `other`, a second administrator.
 *
 * - `path` and `opener`: the page, and the button that opens the form. `open(round)` can stand in for `path`.
 * - `typed(round)`: a value for each label. The first must be on screen after saving, unless there is `shown(round)`.
 *   A form that leaves nothing on the page names its `toast`.
 * - `submit`, and `confirm(round)` if saving asks a question.
 * - `adds()` reads the records to which each round adds one, or `edits()` the one that each round changes. `stored()`
 *   gives the rounds that the server holds, where the records do not name them.
 * - `conflict(round)`: what someone else does first, after which the page says `told`. With `merged`, saving again
 *   must keep both people's changes.
 * - `takesAnyText`: its fields refuse nothing but being empty. One that `mayBeEmpty` does not refuse that either.
 * - `keepsFirst`: what the page says where a try that was saved cannot be corrected. `once` means that the form
 *   is gone as soon as it is saved.
 */
export const FORMS = {
  'UserDrawer, adding': ({ admin, other }) => ({
    path: '/users',
    opener: 'Add user',
    typed: (round) => ({ Name: `Trial ${round}`, 'E-mail address': `t${round}@aldergate.test` }),
    submit: 'Add user',
    adds: () => admin.users.list(),
    conflict: (round) => other.users.create({ name: 'Quinn Quick', email: `t${round}@aldergate.test` }),
    told: 'Quinn Quick already has',
  }),
  'UserDrawer, editing': ({ admin, other, buyer }) => ({
    path: '/users',
    opener: 'Edit Bea Buyer',
    typed: (round) => ({ Department: `Trial ${round}` }),
    submit: 'Save changes',
    edits: () => admin.users.get(buyer.id),
    conflict: () => other.users.update(buyer.id, { roles: ['requester', 'buyer'] }),
    told: 'Otto Other changed Roles from Buyer to Requester, Buyer.',
    merged: { roles: ['requester', 'buyer'] },
  }),
  FixedAccountsDrawer: ({ admin, other }) => ({
    path: '/ledger',
    opener: 'Account numbers',
    typed: (round) => ({ Bank: `Trial ${round}` }),
    mayBeEmpty: true,
    submit: 'Save',
    toast: 'Account numbers saved',
    edits: () => admin.ledger.fixedAccounts(),
    conflict: () => other.ledger.changeFixedAccounts({ card: '3610' }),
    told: 'Changed by someone else',
    merged: { card: '3610' },
  }),
  'SupplierDrawer, adding': ({ admin, other }) => ({
    path: '/suppliers',
    opener: 'Add supplier',
    typed: (round) => ({ Name: `Trial ${round}`, 'Tax number': `DE${round}`, 'Payment days': '30' }),
    submit: 'Add supplier',
    adds: () => admin.suppliers.list(),
    conflict: (round) => other.suppliers.create({ name: 'Quick & Co', taxNumber: `DE${round}` }),
    told: 'Quick & Co already has this tax number',
  }),
  'SupplierDrawer, editing': ({ admin, other, supplier }) => ({
    path: `/suppliers/${supplier.id}`,
    opener: 'Edit',
    typed: (round) => ({ Street: `Trial ${round}` }),
    submit: 'Save changes',
    edits: () => admin.suppliers.get(supplier.id),
    conflict: () => other.suppliers.update(supplier.id, { active: false, address: { town: 'Leeds' } }),
    told: /Otto Other changed Status from Active to Deactivated.*Otto Other changed Town from None to Leeds/,
    merged: { active: false, address: { town: 'Leeds' } },
  }),
  CorrectProposalDrawer: (company) => ({
    ...answeringProposal(company),
    opener: 'Correct Cedar',
    typed: (round) => ({ Name: `Trial ${round}` }),
    submit: 'Add supplier',
    adds: () => company.admin.suppliers.list(),
  }),
  async ExistingSupplierDrawer(company) {
    for (const round of [1, 2, 3, 4, 5]) await company.admin.suppliers.create({ name: `Trial ${round}` });
    return {
      ...answeringProposal(company),
      opener: 'Use existing supplier for Cedar',
      typed: (round) => ({ Supplier: [`Trial ${round}`] }),
      submit: 'Use this supplier',
      toast: /buyer has/,
      keepsFirst: 'Your first answer had arrived',
    };
  },
  DeclineProposalDrawer: (company) => ({
    ...answeringProposal(company),
    opener: 'Decline Cedar',
    typed: (round) => ({ Reason: `Trial ${round}` }),
    submit: 'Decline',
    toast: /buyer has/,
    keepsFirst: 'Your first answer had arrived',
  }),
  'CostCentreDrawer, adding': ({ admin, other }) => ({
    path: '/cost-centres',
    opener: 'Add cost centre',
    typed: (round) => ({ Name: `Trial ${round}`, Code: `T${round}`, 'Budget for this financial year': '900' }),
    submit: 'Add cost centre',
    adds: () => admin.costCentres.list(),
    conflict: (round) => other.costCentres.create({ name: 'Quarry', code: `T${round}` }),
    told: 'Quarry already has',
  }),
  'CostCentreDrawer, editing': async ({ admin, other }) => {
    const { id } = await admin.costCentres.create({ code: 'WS', name: 'Workshop' });
    return {
      path: '/cost-centres',
      opener: 'Edit Workshop',
      typed: (round) => ({ Department: `Trial ${round}` }),
      submit: 'Save changes',
      edits: () => admin.costCentres.get(id),
      conflict: () => other.costCentres.update(id, { budget: '990' }),
      told: 'Otto Other changed Budget from None to €990.00.',
      merged: { budget: '990.00' },
    };
  },
  CategoryDrawer: ({ admin, other }) => ({
    path: '/reviews/categories',
    opener: 'Add category',
    typed: (round) => ({ Name: `Trial ${round}` }),
    submit: 'Add category',
    adds: () => admin.categories.list({ active: true }),
    conflict: (round) => other.categories.create({ name: `Trial ${round}`, active: false }),
    told: 'There is already a category of this name',
  }),
  RuleDrawer: async ({ admin, other, buyer, finance }) => {
    const { id } = await admin.reviewRules.create({ name: 'IT', reviewerIds: [buyer.id] });
    return {
      path: '/reviews',
      opener: /^Edit Every purchase/,
      typed: (round) => ({ Name: `Trial ${round}`, Above: '500' }),
      submit: 'Save changes',
      edits: () => admin.reviewRules.get(id),
      conflict: () => other.reviewRules.update(id, { reviewerIds: [finance.id] }),
      told: /Otto Other changed Reviewers from Bea Buyer .* to Fay Finance/,
      merged: { reviewerIds: [finance.id], above: '500.00' },
    };
  },
  'RateDrawer, adding': ({ admin, other }) => ({
    path: '/exchange-rates',
    opener: 'Add rate',
    typed: (round) => ({ '1 EUR buys': `${round}`, ...(round !== 4 && { Currency: [CURRENCIES[round]] }) }),
    shown: (round) => `1 EUR = ${round} ${CURRENCIES[round]}`,
    submit: 'Save rate',
    confirm: (round) => round === 4 && 'Replace it',
    stored: async () =>
      (await admin.exchangeRates.list()).items.map(({ rate }) => Number(rate)).filter(Number.isInteger),
    conflict: (round) => other.exchangeRates.set(CURRENCIES[round], { rate: '7.5' }),
    told: 'DKK already has a rate',
  }),
  'RateDrawer, editing': async ({ admin, other }) => {
    await admin.exchangeRates.set('USD', { rate: '0.5' });
    return {
      path: '/exchange-rates',
      opener: 'Edit USD',
      typed: (round) => ({ '1 EUR buys': `1.0${round}` }),
      shown: (round) => `1 EUR = 1.0${round} USD`,
      submit: 'Save rate',
      confirm: (round) => round === 1 && 'Save this rate',
      edits: async () => `Trial ${(await admin.exchangeRates.list()).items[0].rate.at(-1)}`,
      conflict: () => other.exchangeRates.set('USD', { rate: '1.044' }),
      told: 'Otto Other changed Rate from 1 EUR = 1.04 USD to 1 EUR = 1.044 USD.',
    };
  },
  DeputyDrawer: async ({ admin, other, buyer, hire, day }) => {
    const deputy = await hire('Dora Deputy', ['buyer']);
    const theirs = (round) => ({ startsOn: day(round), endsOn: day(round), lendsAuthority: true });
    return {
      path: '/deputies',
      opener: 'Add deputy',
      typed: (round) => ({ 'Who is away': ['Bea'], Deputy: ['Dora'], 'First day': day(round), 'Last day': day(round) }),
      shown: (round) => shortDay(day(round)),
      submit: 'Save deputy',
      stored: async () =>
        (await admin.delegations.list()).items
          .filter(({ lendsAuthority }) => !lendsAuthority)
          .map(({ endsOn }) => daysBetween(day(), endsOn)),
      conflict: (round) => other.delegations.create({ fromUserId: buyer.id, toUserId: deputy.id, ...theirs(round) }),
      told: 'Dora Deputy already stands in on some of these days',
    };
  },
  KeyDrawer: ({ admin, other }) => ({
    path: '/integrations',
    opener: 'New key',
    typed: (round) => ({ Name: `Trial ${round}` }),
    submit: 'Create key',
    adds: () => other.integrations.listKeys(),
    conflict: () => other.users.update(admin.id, { roles: ['buyer'] }),
    told: 'Your roles do not open this page',
  }),
  WebhookDrawer: ({ admin, other, services }) => {
    services.webhookNetwork = fakeNetwork({});
    return {
      path: '/integrations',
      opener: 'New webhook',
      typed: (round) => ({ 'Receiver’s address': `https://ledger.test/trial-${round}` }),
      shown: (round) => `/trial-${round}`,
      submit: 'Add webhook',
      adds: () => other.integrations.listWebhooks(),
      conflict: () => other.users.update(admin.id, { roles: ['buyer'] }),
      told: 'Your roles do not open this page',
    };
  },
  CompanyForm: ({ admin, other, finance }) => ({
    path: '/settings',
    typed: (round) => ({ Name: `Trial ${round}`, 'Tax number': `DE${round}` }),
    submit: 'Save changes',
    edits: admin.company.get,
    conflict: () => other.company.update({ escalateToId: finance.id }),
    told: 'Otto Other changed Stalled decisions go to from The administrators to Fay Finance',
    merged: { escalateToId: finance.id, taxNumber: 'DE5' },
  }),
  PaymentRunDrawer: ({ page, url, finance, delivered, invoice, pay }) => {
    const requests = [];
    return {
      async open(round) {
        requests.unshift(await invoice(await delivered(), '1000', { invoiceNumber: `R-${round}` }));
        await openConsole(page, { url }, finance, '/invoices');
        await page.getByRole('checkbox', { name: `Paid: R-${round}` }).check();
      },
      opener: 'Record payments',
      typed: (round) => ({ Reference: `Trial ${round}` }),
      shown: (round) => `: R-${round}`,
      submit: 'Record as paid',
      adds: () => Promise.all(requests.map(async ({ id }) => (await finance.requests.get(id)).finance.payments)),
      keepsFirst: /Already recorded: R-3\. A payment was made on .* with the reference “Trial 3”/,
      conflict: () => pay(requests[0], '250'),
      told: /Not recorded: R-5.*Last change: Payment recorded, by Fay Finance/,
    };
  },
  HoldDrawer: ({ page, url, finance, delivered, invoice }) => {
    const requests = [];
    const disputeOn = async ({ id }) => (await finance.requests.get(id)).finance.invoices[0].dispute;
    return {
      async open(round) {
        requests.unshift(await invoice(await delivered(), '1000', { invoiceNumber: `H-${round}` }));
        await openConsole(page, { url }, finance, `/invoices?q=${requests[0].number}`);
      },
      opener: /^Hold H-/,
      typed: (round) => ({ Reason: `Trial ${round}` }),
      submit: 'Put on hold',
      adds: () => Promise.all(requests.map(disputeOn)),
      keepsFirst: 'This is already on hold: “Trial 3”',
      conflict: () =>
        finance.requests.holdInvoice(requests[0], requests[0].finance.invoices[0].id, { comment: 'Late' }),
      told: 'This is already on hold: “Late”',
    };
  },
  ...ACCOUNT_FORMS,
  ...INCOMING_FORMS,
  ...CODING_FORMS,
  ...BANK_FORMS,
  ImportSteps: ({ admin, other }) => ({
    path: '/import?kind=cost-centres',
    typed: (round) => ({ 'Choose a file': { csv: `Code,Name\nT${round},Trial ${round}` } }),
    shown: () => '1 row imported',
    submit: 'Import 1 row',
    adds: () => admin.costCentres.list({ active: true }),
    conflict: (round) => other.costCentres.create({ code: `T${round}`, name: `Trial ${round}`, active: false }),
    told: '0 rows imported',
  }),
  SetupPage: ({ page }) => {
    const installations = [];
    page.on('close', () => installations.forEach((each) => each.close()));
    return {
      async open() {
        installations.unshift(await openTestInstallation());
        await page.goto(await issueSetupLink(installations[0].services));
      },
      typed: (round) => ({
        'Company name': `Trial ${round}`,
        Currency: ['EUR'],
        'Your name': FOUNDING.adminName,
        'Your e-mail address': FOUNDING.adminEmail,
      }),
      submit: 'Create the company',
      once: true,
      adds: () => Promise.all(installations.map(({ url }) => clientFor(url).installation())),
      conflict: () => createCompany(installations[0].services, FOUNDING),
      told: 'Aldergate Works is set up',
    };
  },
};
