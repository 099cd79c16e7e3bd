import type { Page } from '@countersign/core';
import type { Call } from './calls';

const EVERYONES = ['/me', '/me/mail', '/sessions', '/notifications?limit=100', '/requests?waiting=true'];

const REPORTS = ['budgets', 'spend', 'savings', 'stage-times', 'open-invoices', 'received-not-invoiced'];

const THE_COMPANYS = [
  ...['/company', '/company/logo', '/users', '/cost-centres', '/exchange-rates', '/delegations', '/api-keys'],
  ...['/audit?limit=100', '/requests?q=olcu', ...REPORTS.map((name) => `/reports/${name}`)],
];

/** Lists, and what is read of each item in them. */
const OF_EACH = { '/requests': '', '/files': '', '/suppliers': '/scores', '/webhooks': '/deliveries' };

/** Reads every record and file, and gives each call with its answer. */
export async function readEverything(read: (call: Call) => Promise<unknown>, people: string[]) {
  const readings: (Call & { answer: unknown })[] = [];
  async function note(by: string, path: string) {
    const answer = await read({ by, path });
    readings.push({ by, path, answer });
    return answer;
  }

  for (const person of people) for (const path of EVERYONES) await note(person, path);
  for (const path of THE_COMPANYS) await note('admin', path);
  for (const [list, part] of Object.entries(OF_EACH)) {
    const { items } = (await note('admin', `${list}?limit=100`)) as Page<{ id: string }>;
    for (const { id } of items) await note('admin', `${list}/${id}${part}`);
  }
  await note('receiver', '/expected-deliveries');
  await note('key', '/suppliers');
  return readings;
}
