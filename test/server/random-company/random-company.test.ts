import { ITEM_ACTIONS, ORDER_ACTIONS, REQUEST_ACTIONS, STAGES, STATUSES } from '@countersign/core';
import { expect, test } from 'vitest';
import { findingsIn, rebuild, rowsThatCount } from '../../support/rebuilding';
import { BANK_CASES, startBanking, visitBank } from './bank';
import { CASES } from './cases';
import { startRandomCompany } from './company';
import { diceFrom } from './dice';
import { ledgerKeeper } from './ledger';
import { checkViews, takeTurn } from './turns';

/** Set `SEED` to try other companies. Each takes the next seed. */
const SEED = Number(process.env.SEED ?? 41);
/** Beyond the fewest, companies run only while something has not been reached. */
const COMPANIES = { fewest: 3, most: 8 };
const TURNS = 200;
const TURNS_BETWEEN_LEDGER_CHECKS = 25;

const REFUSALS = [
  'not_found',
  'stale_version',
  'own_request',
  'not_allowed',
  'above_limit',
  'already_signed',
  'invalid',
  'wrong_stage',
  'comment_required',
  'reason_required',
  'offer_expired',
  'offer_incomplete',
  'supplier_inactive',
  'no_exchange_rate',
  'duplicate_invoice',
  'overpayment',
  'payment_held',
  'not_received',
  'own_entry',
  'review_open',
];

const EVERYTHING = [
  ...STAGES,
  ...STATUSES.map((status) => `status ${status}`),
  ...REQUEST_ACTIONS,
  ...Object.values(ITEM_ACTIONS).flat(),
  ...ORDER_ACTIONS.filter((name) => name !== 'send_order'),
  ...['order_changed', 'change_first_signed', 'change_approved'],
  ...['part_delivered', 'credit_note_recorded', 'refund_recorded'],
  ...[
    'first_signed',
    'overrun_first_signed',
    'overrun_accepted',
    'release_asked',
    'release_first_signed',
    'released_early',
    'loss_accepted',
    'pre_approve as a deputy',
    'approve_review as a deputy',
    'final_approve as a deputy',
  ],
  ...['pre_approve', 'approve_review', 'final_approve', 'review_open'].map((name) => `${name} in a batch`),
  ...Object.keys(CASES),
  ...REFUSALS,
];

async function checkDerivedTables(services) {
  expect(await findingsIn(services)).toEqual([]);
  const before = await rowsThatCount(services.db);
  expect(await rebuild(services)).toMatchObject({ repaired: 0, unreadable: new Map() });
  expect(await rowsThatCount(services.db)).toEqual(before);
}

async function runCompany(seed, reached, isEnough, { start, steps = [takeTurn] } = {}) {
  const dice = diceFrom(seed);
  const company = await startRandomCompany(dice, reached);
  const keepLedger = ledgerKeeper(company);
  try {
    await start?.(company);
    for (let turn = 1; turn <= TURNS && !isEnough(); turn++) {
      for (const step of steps) for (const name of await step(company, dice)) reached.add(name);
      if (turn % TURNS_BETWEEN_LEDGER_CHECKS === 0) await keepLedger();
    }
    await checkViews(company, dice);
    await checkDerivedTables(company.installation.services);
  } catch (cause) {
    const [number] = `${cause.message} ${company.history.at(-1)}`.match(/PR-[\d-]+/) ?? [];
    const story = company.history.filter((line, index, all) => line.includes(number) || index >= all.length - 5);
    throw new Error(`With seed ${seed}, it went wrong after:\n${story.join('\n')}`, { cause });
  }
}

test('whatever people try in a changing company, the server agrees with the rules', async () => {
  const reached = new Set();

  const unreached = () => EVERYTHING.filter((name) => !reached.has(name));

  for (let count = 0; count < (unreached().length > 0 ? COMPANIES.most : COMPANIES.fewest); count++) {
    await runCompany(SEED + count, reached, () => count >= COMPANIES.fewest && unreached().length === 0);
  }
  expect(unreached(), 'what was never reached').toEqual([]);
});

test('with bank files under way, no invoice is paid twice, and none to an unconfirmed account', async () => {
  const reached = new Set();
  const unreached = () => BANK_CASES.filter((name) => !reached.has(name));

  for (let count = 0; count < COMPANIES.most && unreached().length > 0; count++) {
    const isEnough = () => count > 0 && unreached().length === 0;
    await runCompany(SEED + count, reached, isEnough, { start: startBanking, steps: [takeTurn, visitBank] });
  }
  expect(unreached(), 'what was never reached').toEqual([]);
});
