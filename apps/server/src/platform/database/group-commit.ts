import { setImmediate as endOfTurn } from 'node:timers/promises';
import { CompiledQuery, type Kysely } from 'kysely';
import type { Tables } from './tables';

export type Transact = <Result>(work: (transaction: Kysely<Tables>) => Promise<Result>) => Promise<Result>;

type Member = (transaction: Kysely<Tables>) => Promise<unknown>;

const MAX_GROUP_SIZE = 32;

/** No read is answered while a group is written, so one that takes longer than this lets reads in between its writes. */
const MAX_RUN_MS = 20;

const [SAVEPOINT, RELEASE, ROLLBACK] = [
  CompiledQuery.raw('savepoint member'),
  CompiledQuery.raw('release member'),
  CompiledQuery.raw('rollback to member'),
];

/** Only the write that fails is rolled back, unless the database has rolled back the whole group, as on a full disk. */
async function runInSavepoint(member: Member, transaction: Kysely<Tables>): Promise<void> {
  await transaction.executeQuery(SAVEPOINT);
  try {
    await member(transaction);
  } catch (failure) {
    await transaction.executeQuery(ROLLBACK).catch(() => {
      throw failure;
    });
  }
  await transaction.executeQuery(RELEASE);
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
        if (performance.now() - runningSince > MAX_RUN_MS) {
          await endOfTurn();
          runningSince = performance.now();
        }
        await (members.length === 1 ? member(transaction) : runInSavepoint(member, transaction));
      }
    });
  }

  return async <Result>(work: (transaction: Kysely<Tables>) => Promise<Result>) => {
    if (!gathering || gathering.members.length === MAX_GROUP_SIZE) {
      const members: Member[] = [];
      gathering = { members, committed: commit(members) };
    }
    let outcome: Promise<Result> | undefined;
    gathering.members.push((transaction) => (outcome = Promise.resolve(transaction).then(work)));
    await gathering.committed;
    return outcome as Promise<Result>;
  };
}
