import { checkAdministrator, readsEverything } from '@countersign/core';
import { enforce } from '../platform/http/refused';
import type { Http } from '../platform/http/server';

/** Keeps a whole group of routes for administrators. Auditors may read them too. */
export function administratorsOnly(app: Http): void {
  app.addHook('preHandler', ({ caller: { person }, method }, _, done) => {
    const reads = method === 'GET' || method === 'HEAD';
    if (!(reads && readsEverything(person))) enforce(checkAdministrator(person));
    done();
  });
}
