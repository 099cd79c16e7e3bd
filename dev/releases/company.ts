import { readFile } from 'node:fs/promises';
import { createApi } from '@countersign/client';
import { addDays, dayIn, type Role } from '@countersign/core';
import { createCompany } from '../../apps/server/src/features/setup/create-company';
import { openSession } from '../../apps/server/src/features/sign-in/sessions';
import { found } from '../../apps/server/src/platform/http/refused';
import type { Services } from '../../apps/server/src/purchases/services';
import { addressOf } from '../sample/addresses';
import { COMPANY, POLICY } from '../sample/company';

export type Cast = Awaited<ReturnType<typeof foundSmallCompany>>;

/** One person in each role, a second approver and a deputy, all signed in, with something in every list. */
export async function foundSmallCompany(services: Services, url: string) {
  const tokens: Record<string, string> = {};
  async function signIn(part: string, { id }: { id: string }) {
    const device = { userId: id, deviceName: 'Work phone', platform: 'ios', inBrowser: 0 } as const;
    const { token } = await services.db.write(() => openSession(services, device));
    tokens[part] = token;
    return { id, ...createApi({ serverUrl: () => url, token: () => token }) };
  }

  const founding = { ...COMPANY, adminName: 'Iris Calder', adminEmail: 'admin@halden.example' };
  const admin = await signIn('admin', found(await createCompany(services, founding)));
  async function hire(part: string, name: string, role: Role, approvalLimit: string | null = '0') {
    const person = { name, email: `${part}@halden.example`, department: 'Test lab', roles: [role], approvalLimit };
    return signIn(part, await admin.users.create(person));
  }
  const people = {
    admin,
    requester: await hire('requester', 'Emre Yıldız', 'requester'),
    head: await hire('head', 'Kenji Mori', 'pre_approver'),
    deputy: await hire('deputy', 'Lena Fischer', 'requester'),
    buyer: await hire('buyer', 'Ravi Nair', 'buyer'),
    approver: await hire('approver', 'Maya Lindqvist', 'final_approver', '25000'),
    director: await hire('director', 'Tomas Varga', 'final_approver', null),
    receiver: await hire('receiver', 'Piet Jansen', 'receiver'),
    finance: await hire('finance', 'Greta Sørensen', 'finance'),
  };

  const day = (fromToday = 0) => addDays(dayIn(COMPANY.timeZone, services.now()), fromToday);
  const logo = await readFile(new URL('../sample/logo.png', import.meta.url), 'base64');
  await admin.company.update({ ...POLICY, logo });
  await admin.costCentres.create({ code: 'CC-220', name: 'Test lab', department: 'Test lab', budget: '60000' });
  await admin.exchangeRates.set('USD', { rate: '1.087' });
  const away = { fromUserId: people.head.id, toUserId: people.deputy.id, startsOn: day(), endsOn: day(7) };
  await admin.delegations.create({ ...away, lendsAuthority: true });
  await people.director.notifications.chooseMail({ timing: 'daily' });
  tokens.key = (await admin.integrations.createKey({ name: 'Ledger' })).key;

  const supplier = await admin.suppliers.create({
    name: 'Lumen Labs',
    email: 'sales@lumen.example',
    taxNumber: 'EU1',
    address: addressOf('Lumen Labs'),
    paymentDays: 14,
  });
  const rival = await admin.suppliers.create({ name: 'Corvane Scientific', email: 'sales@corvane.example' });
  return { ...people, tokens, day, supplier, rival };
}
