import { AsyncLocalStorage } from 'node:async_hooks';
import { Kysely, type CompiledQuery } from 'kysely';
import type { Dialect } from './dialects/dialect';
import { inGroups, type Transact } from './group-commit';
import { MIGRATIONS } from './migrations';
import { appliedMigrations, pendingMigrations, runMigrations } from './migrations/runner';
import type { Tables } from './tables';

interface OpenTransaction {
  transaction: Kysely<Tables>;
  writing: boolean;
  afterCommit: (() => void)[];
}

const SCHEMA_LOCK = 'schema';

export class Database {
  private readonly root: Kysely<Tables>;
  private readonly reader: Kysely<Tables> | undefined;
  private readonly transact: Transact;
  private readonly open = new AsyncLocalStorage<OpenTransaction>();

  constructor(readonly dialect: Dialect) {
    this.root = new Kysely({ dialect: dialect.kysely });
    const alone: Transact = (work) => this.root.transaction().execute(work);
    // Without locks, as on SQLite, writes run one at a time anyway, so they can share a commit.
    this.transact = dialect.lock ? alone : inGroups(alone);
    this.reader = dialect.reader && new Kysely({ dialect: dialect.reader });
  }

  /** Inside `write` this is its transaction. Outside, it can only read. */
  get query(): Kysely<Tables> {
    return this.open.getStore()?.transaction ?? this.reader ?? this.root;
  }

  async run<Found>(query: CompiledQuery<Found>): Promise<Found[]> {
    const rows = this.dialect.runAtOnce?.(query, this.open.getStore()?.writing ?? false);
    return (rows ?? (await this.query.executeQuery(query)).rows) as Found[];
  }

  /** Await nothing but the database in here: on SQLite every other write waits meanwhile. */
  async write<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.open.getStore() ? work() : this.writeWith(this.transact, work);
  }

  private async writeWith<Result>(transact: Transact, work: () => Promise<Result>): Promise<Result> {
    const afterCommit: OpenTransaction['afterCommit'] = [];
    const result = await transact((transaction) => this.open.run({ transaction, writing: true, afterCommit }, work));
    for (const effect of afterCommit) effect();
    return result;
  }

  /** Every query in here sees the database as it was at the first of them. It holds up no write. */
  snapshot<Result>(work: () => Promise<Result>): Promise<Result> {
    return (this.reader ?? this.root)
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((transaction) => this.open.run({ transaction, writing: false, afterCommit: [] }, work));
  }

  afterCommit(effect: () => void): void {
    const write = this.open.getStore();
    if (write) write.afterCommit.push(effect);
    else effect();
  }

  /** Makes writes that take the same lock run one after another. Shared holders keep out only an exclusive one. */
  async lock(name: string, mode: 'exclusive' | 'shared' = 'exclusive'): Promise<void> {
    await this.dialect.lock?.(name, mode).execute(this.query);
  }

  /** A write that keeps other upgrades and restores out. Call `checkReferences` after changing rows in it. */
  changeSchema<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.root.connection().execute(async (connection) => {
      const alone: Transact = (inside) => connection.transaction().execute(inside);
      await this.dialect.referenceChecks?.off.execute(connection);
      try {
        return await this.writeWith(alone, () => this.lock(SCHEMA_LOCK).then(work));
      } finally {
        await this.dialect.referenceChecks?.on.execute(connection);
      }
    });
  }

  /** All or nothing. Of processes that start together, one does the work and the others find it done. */
  migrate(migrations = MIGRATIONS): Promise<void> {
    return this.changeSchema(async () => {
      const done = await appliedMigrations(this, migrations);
      const [next] = pendingMigrations(done, migrations).map(([name]) => name);
      if (!next) return;
      if (Object.keys(done).length > 0) await this.dialect.keepCopy?.(`before-${next}`);
      await runMigrations(this, migrations);
    });
  }

  async close(): Promise<void> {
    await this.dialect.channel.close();
    await this.reader?.destroy();
    await this.root.destroy();
    this.dialect.close?.();
    // Until it is disabled, Node carries this AsyncLocalStorage along with every promise in the process.
    this.open.disable();
  }
}
