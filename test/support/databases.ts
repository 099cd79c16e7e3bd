import { inject, test } from 'vitest';

export const onPostgres = Boolean(inject('postgresUrl'));

/** For what the database plays no part in, which would otherwise run on both. */
export const testOnce = test.skipIf(onPostgres);
