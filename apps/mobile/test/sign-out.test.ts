import { Paths } from 'expo-file-system';
import { filesIn } from './native/files';
import { phone } from './native/phone';
import { allInSqlite } from './native/storage';
import { company, connect, launch, launchAs, linkTo, openLink, signIn, signOut } from './support/app';
import { see, seeNo, tap } from './support/interactions';
import { attach, QUOTATION, writeRequest } from './support/new-request';

const UNCONFIRMED = /the server has not confirmed it yet/;

const devices = async () => (await company.requester.sessions.list()).items.map(({ deviceName }) => deviceName);

async function signOutOffline() {
  await launchAs(company.requester);
  phone.connected = false;
  await signOut();
  await see(UNCONFIRMED);
}

test('a sign-out made offline holds through a restart, and ends the session once the server is back', async () => {
  await signOutOffline();
  launch();
  await see(UNCONFIRMED);
  expect(await devices()).toContain('Test handset');

  phone.connected = true;
  await seeNo(UNCONFIRMED);
  await see('Sign in to your company');
  expect(await devices()).not.toContain('Test handset');
  expect(phone.keychain.size).toBe(0);
});

test('the token of an unconfirmed sign-out is not kept for another server', async () => {
  const other = await host.openTestInstallation();
  try {
    await signOutOffline();
    Object.assign(phone, { server: other.url, connected: true });
    await tap('Change');
    await connect(other.url);
    await see(new URL(other.url).host);
    expect(phone.keychain.size).toBe(0);
  } finally {
    await other.close();
  }
});

test('signing out can remove one’s own drafts with their files, and leaves those of others', async () => {
  const nils = await company.hire('Nils Next', ['requester']);
  await launchAs(nils);
  await writeRequest('Band saw');
  await tap('Save draft');
  await see('Drafts on this device');
  await signOut({ leavingDrafts: true });

  await signIn(company.requester);
  await writeRequest('Pillar drill');
  await attach('Attach', 'Pick a file', [QUOTATION]);
  await see(QUOTATION.name);
  await tap('Save draft');
  await see('Drafts on this device');
  expect(filesIn(Paths.document)).toHaveLength(1);

  await openLink(linkTo('profile'));
  await tap('Sign out');
  await tap('Remove my draft from this device', 'checkbox');
  await tap('Sign out');
  await see('Sign in to your company');
  expect(filesIn(Paths.document)).toEqual([]);
  expect(allInSqlite()).not.toContain('Pillar drill');
  expect(allInSqlite()).toContain('Band saw');
});
