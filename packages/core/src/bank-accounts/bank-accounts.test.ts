import { expect, test } from 'vitest';
import { t } from '../../../../test/support/english';
import { accountToEnter, otherBankAccount } from '../incoming-invoices/account-findings';
import { findSupplier } from '../incoming-invoices/match-parties';
import { NOTHING_READ } from '../incoming-invoices/read-invoice';
import { confirmAccount, enterAccount, refuseAccount, removeAccount } from './account-actions';
import { accountWarnings } from './account-warnings';
import { BankAccountInput } from './schemas';
import { whyNobodyConfirms } from './two-people';

const [OLD, NEW, OURS] = ['DE89370400440532013000', 'BE68539007547034', 'NL91ABNA0417164300'];
const person = (id, ...roles) => ({ id, name: id, roles, active: true });
const [ADA, OTTO] = [person('ada', 'admin'), person('otto', 'admin')];
const [FAY, FRED] = [person('fay', 'finance'), person('fred', 'finance')];
const ARON = person('aron', 'final_approver');

/** One supplier's accounts. Each step gives the account's status, or the refusal's code. */
function supplier() {
  const history = [];
  function step(rule, actor, input) {
    const context = { actor, now: 1, latest: history.at(-1), id: `a${history.length}`, supplierId: 's', ownIban: OURS };
    const result = rule(context, input);
    if (!result.ok) return result.code;
    for (const { after } of result.changes) history[after.position] = after;
    return result.account.status;
  }
  return {
    history,
    enter: (actor, iban, more) => step(enterAccount, actor, { iban, holder: 'Birch', ...more }),
    confirm: (actor, iban, accountId) => step(confirmAccount, actor, { iban, accountId }),
    refuse: (actor, iban) => step(refuseAccount, actor, { iban, comment: 'Not theirs' }),
    remove: (actor, accountId) => step(removeAccount, actor, accountId),
    statuses: () => history.map(({ status }) => status),
  };
}

test.each([
  [ADA, OTTO, 'confirmed'],
  [ADA, FAY, 'confirmed'],
  [ADA, ARON, 'confirmed'],
  [FAY, ADA, 'confirmed'],
  [ADA, ADA, 'own_entry'],
  [FAY, FRED, 'not_allowed'],
  [FAY, ARON, 'not_allowed'],
  [FAY, { ...FAY, roles: ['finance', 'admin'] }, 'own_entry'],
  [ADA, person('bea', 'buyer', 'pre_approver', 'auditor'), 'not_allowed'],
  [ADA, { ...OTTO, active: false }, 'not_allowed'],
])('what $0.id entered and $1.id confirms: $2', (first, second, outcome) => {
  const birch = supplier();
  birch.enter(first, NEW);
  expect(birch.confirm(second, NEW)).toBe(outcome);
});

test('entering what another entered, or correcting its holder, does not let them confirm it', () => {
  const birch = supplier();
  birch.enter(FAY, NEW);
  birch.enter(ADA, NEW);
  expect([birch.history.length, birch.confirm(FAY, NEW)]).toEqual([1, 'own_entry']);

  birch.enter(ADA, NEW, { holder: 'Birch Ltd' });
  expect([FAY, ADA, FRED].map((each) => birch.confirm(each, NEW))).toEqual(['own_entry', 'own_entry', 'not_allowed']);
  expect(t(whyNobodyConfirms(birch.history[1], [ADA, FAY, FRED]))).toContain('have one person enter it again');
  expect(whyNobodyConfirms(birch.history[1], [ADA, OTTO])).toBeUndefined();
});

test('only the account that was seen is confirmed, replaced or removed', () => {
  const birch = supplier();
  birch.enter(ADA, OLD);
  birch.enter(ADA, NEW);
  birch.enter(ADA, NEW, { bic: 'GKCCBEBB' });
  expect([
    birch.confirm(FAY, OLD),
    birch.confirm(FAY, NEW, 'a1'),
    birch.enter(FAY, OLD, { replacesId: 'a1' }),
    birch.enter(FAY, OLD, { replacesId: null }),
    birch.remove(FAY, 'a1'),
  ]).toEqual(Array(5).fill('stale_version'));
  expect([birch.confirm(FAY, NEW, 'a2'), birch.confirm(FAY, NEW, 'a2')]).toEqual(['confirmed', 'confirmed']);
  expect([birch.enter(FAY, OURS), birch.enter(ARON, OLD)]).toEqual(['invalid', 'not_allowed']);
});

test('an account that was replaced, refused or removed never comes back by itself', () => {
  const birch = supplier();
  birch.enter(ADA, OLD);
  birch.confirm(FAY, OLD);
  birch.enter(ADA, NEW);
  expect(birch.statuses()).toEqual(['replaced', 'waiting']);
  expect([birch.refuse(ARON, NEW), birch.confirm(FAY, NEW)]).toEqual(['refused', 'stale_version']);

  expect([birch.enter(ADA, OLD), birch.confirm(FAY, OLD), birch.remove(ADA), birch.enter(ADA, OLD)]).toEqual([
    'waiting',
    'confirmed',
    'removed',
    'waiting',
  ]);
  birch.enter(ADA, NEW);
  const { history } = birch;
  expect(accountWarnings(history.at(-1), { history, sharedWith: ['Cedar'] }).map((each) => t(each))).toEqual([
    'This is a change. The account that was confirmed before is DE89 3704 0044 0532 0130 00.',
    'The new account is in another country.',
    'This IBAN was refused before: Not theirs',
    'The same IBAN is entered for Cedar.',
  ]);
});

test('an account is read as people paste it, and a slip is refused', () => {
  const pasted = { iban: 'IBAN: de89\u00a03704 0044\u200b 0532 0130 00', bic: 'coba de ff', holder: ' Birch ' };
  expect(BankAccountInput.parse(pasted)).toEqual({ iban: OLD, bic: 'COBADEFF', holder: 'Birch' });
  const slips = { iban: 'DE89370400440532013001', bic: 'NOTPROVIDED', holder: '–' };
  expect(BankAccountInput.safeParse(slips).error.issues.map(({ path }) => path[0])).toEqual(['iban', 'bic', 'holder']);
});

const US = { name: 'Aldergate', taxNumber: '', iban: OURS };
const stating = (ibans, more) => ({
  ...NOTHING_READ,
  accounts: ibans.map((number) => ({ number, isIban: true, holder: null, bic: null })),
  ...more,
});

test('an invoice gets a finding unless it names the confirmed account, or asks for no transfer', () => {
  const birch = supplier();
  const context = (...stated) => ({
    read: stating(...stated),
    company: US,
    supplier: { name: 'Birch' },
    supplierAccounts: birch.history,
  });
  const finding = (...stated) => otherBankAccount(context(...stated))?.code;
  expect([finding([NEW]), accountToEnter(context([OURS, NEW]))]).toEqual([
    undefined,
    { iban: NEW, bic: null, holder: 'Birch' },
  ]);
  expect(accountToEnter({ ...context([NEW]), company: { ...US, iban: null } })).toBeUndefined();

  birch.enter(ADA, OLD);
  expect([finding([OLD]), finding([NEW])]).toEqual([undefined, 'finding.unconfirmedAccount']);
  birch.confirm(FAY, OLD);
  expect(finding([NEW])).toBe('finding.otherAccount');
  const harmless = [[[]], [[NEW, OLD]], [[OURS]], [[NEW], { directDebit: true }], [[NEW], { creditNote: true }]];
  expect(harmless.flatMap((stated) => finding(...stated) ?? [])).toEqual([]);

  birch.enter(ADA, NEW);
  expect(finding([NEW])).toBe('finding.unconfirmedAccount');
  birch.refuse(FAY, NEW);
  expect(finding([NEW])).toBe('finding.refusedAccount');
  expect([finding([OLD]), finding(['AT611904300234573201'])]).toEqual([undefined, 'finding.formerAccount']);
});

test('an IBAN finds its supplier only if nothing else says who the seller is', () => {
  const birch = { name: 'Birch', taxNumber: 'DE111111111', iban: OLD };
  const cedar = { name: 'Cedar', taxNumber: '' };
  const find = (more, suppliers = [birch, cedar]) => findSupplier(stating([OLD], more), suppliers, US);
  expect([find({ sellerName: 'B. Trading' }), find({ sellerName: 'Cedar' })]).toEqual([birch, cedar]);
  expect([find({ sellerTaxNumber: 'DE222222222' }), find({}, [birch, { ...cedar, iban: OLD }])]).toEqual([
    undefined,
    undefined,
  ]);
});
