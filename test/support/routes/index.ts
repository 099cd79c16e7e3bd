import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { SAMPLES } from '../sample-files';
import { startCompany } from '../server';

/**
 * Each file beside this one describes a subject's routes, with any of:
 * - `PUBLIC`: those that answer without a session.
 * - `goodCalls(company)`: for each that needs more than its address, makes fresh records and a call on them that `as` may make.
 * - `ACCESS`: what each person gets for that call. From the left: another requester, the pre-approver of another
 *   department and of the requester's, buyer, final approver, finance, administrator.
 */
export const SUBJECTS = Object.values(import.meta.glob(['./*.ts', '!./index.ts'], { eager: true }));

/** A company, with every route that Fastify registered for it. HEAD is left out where it only mirrors a GET. */
export async function startCompanyWithRoutes(parts) {
  const registered = [];
  const watch = ({ fastify }) => fastify.addHook('onRoute', (route) => void registered.push({ ...route }));
  subscribe('fastify.initialization', watch);
  const company = await startCompany(parts).finally(() => unsubscribe('fastify.initialization', watch));
  await company.admin.costCentres.create({ code: 'WS', name: 'Workshop' });
  await company.admin.company.update({ logo: SAMPLES.png.toString('base64') });

  const calls = Object.assign({}, ...SUBJECTS.map(({ goodCalls }) => goodCalls?.(company)));
  const mirrorsGet = ({ method, handler }) =>
    method === 'HEAD' && registered.some((other) => other.method === 'GET' && other.handler === handler);

  function describe(method, { url, schema = {} }) {
    const name = `${method} ${url}`;
    function fetch({ as, params, query, body, headers }) {
      const path = url.replace(/:(\w+)|\*/g, (_, param) => params[param ?? '*'] ?? '');
      return as.fetch(method, `${path}?${new URLSearchParams(query)}`, body, headers);
    }
    async function send(call) {
      const reply = await fetch(call);
      const isProblem = reply.headers.get('content-type')?.includes('problem+json');
      return { ...(isProblem ? await reply.json() : await reply.body?.cancel()), status: reply.status };
    }
    const prepare = async () => ({ as: company.admin, params: {}, ...(await calls[name]?.()) });
    return { name, method, url, schema, prepare, fetch, send };
  }

  const routes = registered
    .filter((route) => !mirrorsGet(route))
    .flatMap((route) => {
      const methods = [route.method].flat();
      return methods
        .filter((method) => method !== 'HEAD' || !methods.includes('GET'))
        .map((method) => describe(method, route));
    });
  return { ...company, routes };
}
