import type { SchemaSteps, Table } from './tools';

export interface Outline {
  /** In the order of their making, so each comes after those that it refers to. */
  tables: Map<string, Table>;
  tokenIndexes: string[];
}

/** What these steps make, learnt by running them with tools that only take notes. */
export async function outlineOf(steps: SchemaSteps): Promise<Outline> {
  const outline: Outline = { tables: new Map(), tokenIndexes: [] };
  for (const step of Object.values(steps)) {
    await step({
      createTable(name, table) {
        outline.tables.set(name, table);
        return Promise.resolve();
      },
      createTokenIndex(name) {
        outline.tokenIndexes.push(name);
        return Promise.resolve();
      },
      makeAppendOnly: () => Promise.resolve(),
    });
  }
  return outline;
}
