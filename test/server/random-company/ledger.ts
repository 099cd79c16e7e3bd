import { expect } from 'vitest';
import { exported, monthEnd, owedOn, unpaidOn } from '../../support/ledger';

/** Exports and closes in turn, with no dice of its own, and checks the journal and every closed day against the books. */
export function ledgerKeeper(company) {
  const closed = new Map();
  const journal = [];
  let calls = 0;

  return async function keepLedger() {
    const { admin, people, date, today } = company;
    for (const [day, shown] of closed) expect(await monthEnd(admin, day), `the closed day ${day}`).toEqual(shown);
    const finance = people.find(({ active, roles }) => active && roles.includes('finance'))?.api;
    if (!finance) return;

    if (++calls % 2 === 1) {
      const through = date(today - 1);
      closed.set(through, await monthEnd(admin, through));
      await finance.ledger.close({ through });
    } else {
      journal.push(...(await exported(finance, date(today))));
      for (const day of [...closed.keys(), date(today)])
        expect(owedOn(journal, day), `the journal on ${day}`).toEqual(await unpaidOn(admin, day));
    }
  };
}
