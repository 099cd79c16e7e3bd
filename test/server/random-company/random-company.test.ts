import { ITEM_ACTIONS, REQUEST_ACTIONS, STAGES, STATUSES } from '@countersign/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startRandomCompany } from './company';
import { diceFrom } from './dice';
import { checkViews, takeTurn } from './turns';

/** Set `SEED` to try other companies. Not every seed reaches everything. */
const SEED = Number(process.env.SEED ?? 1);
const COMPANIES = 2;
const TURNS = 400;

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
  'supplier_inactive',
  'no_exchange_rate',
  'duplicate_invoice',
  'overpayment',
  'payment_held',
];

test('whatever people try in a changing company, the server agrees with the rules', { timeout: 300_000 }, async () => {
  const reached = new Set();

  await fc.assert(
    fc.asyncProperty(fc.infiniteStream(fc.nat(), { noHistory: true }), async (numbers) => {
      const dice = diceFrom(numbers);
      const company = await startRandomCompany(dice);
      try {
        for (let turn = 0; turn < TURNS; turn++) for (const name of await takeTurn(company, dice)) reached.add(name);
        await checkViews(company, dice);
      } catch (cause) {
        throw new Error(`It went wrong after:\n${company.history.slice(-15).join('\n')}`, { cause });
      }
    }),
    { seed: SEED, numRuns: COMPANIES, unbiased: true, endOnFailure: true },
  );

  const everything = [
    ...STAGES,
    ...STATUSES.map((status) => `status ${status}`),
    ...REQUEST_ACTIONS,
    ...Object.values(ITEM_ACTIONS).flat(),
    ...['mark_ordered', 'update_order', 'part_delivered', 'credit_note_recorded', 'refund_recorded', 'stuck'],
    ...[
      'first_signed',
      'overrun_first_signed',
      'overrun_accepted',
      'pre_approve as a deputy',
      'final_approve as a deputy',
    ],
    ...REFUSALS,
  ];
  expect(
    everything.filter((name) => !reached.has(name)),
    'what was never reached',
  ).toEqual([]);
});
