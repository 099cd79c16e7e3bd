import { setImmediate as endOfTurn } from 'node:timers/promises';
import { CompiledQuery, type Kysely } from 'kysely';
import type { Tables } from './tables';

export type Transact = <Result>(work: (transaction: Kysely<Tables>) => Promise<Result>) => Promise<Result>;

type Member = (transaction: Kysely<Tables>) => Promise<unknown>;

const LARGEST_GROUP = 32;

/** No read is answered while a group is written, so one that takes longer than this lets reads in between its writes. */
const LONGEST_RUN_MS = 20;

const [MARK, KEEP, UNDO] = [
  CompiledQuery.raw('savepoint member'),
  CompiledQuery.raw('release member'),
  CompiledQuery.raw('rollback to member'),
];

/** A write that fails is undone alone, unless the database has undone them all, as it does when the disk is full. */
async function runApart(member: Member, transaction: Kysely<Tables>): Promise<void> {
  await transaction.executeQuery(MARK);
  try {
    await member(transaction);
  } catch (failure) {
    await transaction.executeQuery(UNDO).catch(() => {
      throw failure;
    });
  }
  await transaction.executeQuery(KEEP);
}

/** Writes that arrive together run one after another in a single transaction, and so wait for the disk only once. */
export function inGroups(transact: Transact): Transact {
  let gathering: { members: Member[]; committed: Promise<unknown> } | undefined;

  async function commit(members: Member[]) {
    await endOfTurn();
    gathering = undefined;
    await transact(async (transaction) => {
      let runningSince = performance.now();
      for (const member of members) {
        if (performance.now() - runningSince > LONGEST_RUN_MS) {
          await endOfTurn();
          runningSince = performance.now();
        }
        await (members.length === 1 ? member(transaction) : runApart(member, transaction));
      }
    });
  }

  return async <Result>(work: (transaction: Kysely<Tables>) => Promise<Result>) => {
    if (!gathering || gathering.members.length === LARGEST_GROUP) {
      const members: Member[] = [];
      gathering = { members, committed: commit(members) };
    }
    let outcome: Promise<Result> | undefined;
    gathering.members.push((transaction) => (outcome = Promise.resolve(transaction).then(work)));
    await gathering.committed;
    return outcome as Promise<Result>;
  };
}
