import { refuse, type ApiKey, type KeyPurpose, type Person, type Role } from '@countersign/core';
import type { Language } from '@countersign/messages';
import type { FastifyRequest } from 'fastify';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { ById } from '../../platform/http/params';
import { Refused } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import { findFile } from '../../purchases/store/file-records';

/** All that a key may read. A new route is closed to keys until it is named here. */
const READABLE = new Set([
  '/requests',
  '/requests/:id',
  '/requests/:id/order.pdf',
  '/requests/:id/dossier.pdf',
  '/expected-deliveries',
  '/expected-deliveries/:id',
  '/files',
  '/files/:id',
  '/company',
  '/company/logo',
  '/users',
  '/users/:id',
  '/suppliers',
  '/suppliers/:id',
  '/suppliers/:id/scores',
  '/suppliers/:id/hold',
  '/cost-centres',
  '/cost-centres/:id',
  '/categories',
  '/categories/:id',
  '/ledger-accounts',
  '/ledger-accounts/:id',
  '/tax-codes',
  '/tax-codes/:id',
  '/review-rules',
  '/review-rules/:id',
  '/exchange-rates',
  '/metrics',
]);
const REPORT_OR_EXPORT = /^\/(reports|exports)\/[\w.-]+$/;
const ACCOUNT_NUMBERS = /^\/exports\/bank-accounts\./;

/** Takes a route's pattern, never the address that was asked for. */
export function isOpenToKeys(method: string, route: string, purpose: KeyPurpose): boolean {
  if (purpose === 'add_invoices') return method === 'POST' && route === '/incoming-invoices';
  if (ACCOUNT_NUMBERS.test(route)) return false;
  return (method === 'GET' || method === 'HEAD') && (READABLE.has(route) || REPORT_OR_EXPORT.test(route));
}

const notForKeys = (purpose: KeyPurpose) =>
  new Refused(refuse('not_allowed', { message: msg(`apiKey.only.${purpose}`) }));

export async function admitKey(
  db: Database,
  { method, routeOptions, params }: FastifyRequest,
  purpose: KeyPurpose,
): Promise<void> {
  if (!isOpenToKeys(method, routeOptions.url ?? '', purpose)) throw notForKeys(purpose);
  if (routeOptions.url === '/files/:id' && (await findFile(db, ById.parse(params).id))?.hidden)
    throw new Refused(refuse('not_found'));
}

/** A key that reads sees what an administrator sees. No key has an account or a session, so a route that asks for either is refused. */
export class KeyCaller {
  readonly person: Person;
  private readonly purpose: KeyPurpose;

  constructor(
    { id, name, purpose }: Pick<ApiKey, 'id' | 'name' | 'purpose'>,
    readonly company: CompanySnapshot,
    readonly language: Language,
  ) {
    const approvalLimit = { minor: 0, currency: company.currency };
    this.purpose = purpose;
    const roles: Role[] = purpose === 'read' ? ['admin'] : [];
    this.person = { id, name, email: '', department: '', roles, approvalLimit, active: true, language: null };
  }

  get user(): never {
    throw notForKeys(this.purpose);
  }

  get sessionId(): never {
    throw notForKeys(this.purpose);
  }

  get token(): never {
    throw notForKeys(this.purpose);
  }
}

const isRecord = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

const WITHHELD = new Map<string, unknown>([
  ['actions', []],
  ['bankAccount', null],
]);

/** Removes the actions, the hidden files and the company's bank account from an administrator's answer, at any depth. */
export function asSeenByKey(answer: unknown): unknown {
  if (Array.isArray(answer)) return answer.filter((item) => !(isRecord(item) && item.hidden)).map(asSeenByKey);
  if (!isRecord(answer)) return answer;
  return Object.fromEntries(
    Object.entries(answer).map(([name, value]) => [name, WITHHELD.has(name) ? WITHHELD.get(name) : asSeenByKey(value)]),
  );
}
