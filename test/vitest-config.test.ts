import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SQLITE_ONLY } from '../vitest.config';

test('every file on the list of SQLite-only tests exists', () => {
  expect(SQLITE_ONLY.filter((path) => !existsSync(join(import.meta.dirname, '..', path)))).toEqual([]);
});
