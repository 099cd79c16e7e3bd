import { waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { filesIn } from './native/files';
import { phone } from './native/phone';
import { allInAsyncStorage, allInSqlite, secureStore } from './native/storage';
import { company, connect, fillInPage, launch, launchAs, linkTo, openLink, signIn, signOut } from './support/app';
import { field, see, seeNo, tap } from './support/interactions';

test('the mailed code signs in, and the token is in the secure store and nowhere else', async () => {
  await launchAs(company.requester);
  await waitFor(() => expect(allInSqlite()).toContain('cache/'));

  const [{ value: token, keychainAccessible }] = phone.keychain.values();
  const askWithToken = () => host.web.fetch(`${company.url}/me`, { headers: { authorization: `Bearer ${token}` } });
  expect(await (await askWithToken()).json()).toMatchObject({ name: 'Rita Requester' });
  expect(keychainAccessible).toBe(secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  expect(allInSqlite() + (await allInAsyncStorage()) + phone.calls).not.toContain(token);
  expect([...filesIn(Paths.document), ...filesIn(Paths.cache)]).toEqual([]);
  expect(phone.calls.filter((url) => !url.startsWith(company.url))).toEqual([]);

  launch();
  await see(/, Rita$/);

  await signOut();
  await waitFor(async () => expect((await askWithToken()).status).toBe(401));
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test('a store build takes plain HTTP only on loopback, and says what is wrong with an address', async () => {
  launch();
  await see('Connect to your company');
  const build = jest.replaceProperty(globalThis, '__DEV__', false);
  try {
    await connect('http://purchasing.invalid');
    await see('The address must start with https://');
    await connect('two words');
    await see('Enter an address such as purchasing.example.com');
    expect(phone.calls).toEqual([]);

    phone.connected = false;
    await connect();
    await see('No Countersign server answers at this address');

    phone.connected = true;
    await connect(` ${company.url.toUpperCase()}/app/requests `);
    await see('Aldergate Works');
  } finally {
    build.restore();
  }
});

test('a server named in a link is not called until the person confirms it', async () => {
  launch(linkTo(`connect?server=${encodeURIComponent(company.url)}`));
  expect(await field('Server address')).toHaveDisplayValue(company.url);
  expect(phone.calls).toEqual([]);

  await tap('Connect');
  await signIn(company.requester);
  await see('Waiting for me');
});

test('an app built for one server keeps to it, whatever a link says', async () => {
  phone.builtFor = company.url;
  launch(linkTo('connect?server=https://other.invalid'));
  await see('Aldergate Works');
  await seeNo('Change');
});

test('closing the page changes nothing, and an answer to another attempt is refused with Retry', async () => {
  launch();
  await connect();
  phone.browse = jest.fn(async () => null);
  await tap('Sign in');
  await waitFor(() => expect(phone.browse).toHaveBeenCalled());

  phone.browse = (pageUrl) => fillInPage(pageUrl.replace('state=', 'state=other'), company.requester);
  await tap('Sign in');
  await see(/could not be confirmed/);
  expect(phone.keychain.size).toBe(0);

  phone.browse = (pageUrl) => fillInPage(pageUrl, company.requester);
  await tap('Retry');
  await see('Waiting for me');
});

test('a sign-in still ends when the app has stopped waiting for the page, or was ended meanwhile', async () => {
  launch();
  await connect();
  for (const comeBack of [openLink, launch]) {
    phone.browse = jest.fn(async () => null);
    await tap('Sign in');
    await waitFor(() => expect(phone.browse).toHaveBeenCalled());
    await comeBack(await fillInPage(phone.browse.mock.lastCall[0], company.requester));
    await see(/, Rita$/);
    expect(allInSqlite()).not.toContain('codeVerifier');
    await signOut();
  }
});

test('a link opens its request through sign-in, in the open app and from a cold start', async () => {
  const [drills, saws, files] = await Promise.all(
    ['Drills', 'Saws', 'Rasps'].map((title) =>
      company.submitted({ request: { title, justification: `For ${title}` } }),
    ),
  );
  launch(linkTo(`requests/${drills.id}`));
  await connect();
  await signIn(company.head);
  await see('For Drills');

  await openLink(linkTo(`requests/${saws.id}`));
  await see('For Saws');

  launch(linkTo(`requests/${files.id}`));
  await see('For Rasps');
  await tap('Back');
  await see('Waiting for me');

  await tap('Profile', 'tab');
  await tap('Sign out');
  await signIn(company.requester);
  await see(/, Rita$/);
});
