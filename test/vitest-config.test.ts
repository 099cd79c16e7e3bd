import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { POSTGRES_ONLY, SLOWEST, SQLITE_ONLY } from '../vitest.config';

test('every file that the configuration lists exists', () => {
  expect(
    [...SQLITE_ONLY, ...POSTGRES_ONLY, ...SLOWEST].filter((path) => !existsSync(join(import.meta.dirname, '..', path))),
  ).toEqual([]);
});
