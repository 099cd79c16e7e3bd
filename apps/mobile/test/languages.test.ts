import { company, launchAs, linkTo, openLink, launch } from './support/app';
import { see, tap } from './support/interactions';

// Only Metro has `require.context`.
jest.mock('@/device/catalogue', () => ({
  loadCatalogue: async (language) => ({
    ...jest.requireActual(`@countersign/messages/${language}/shared.json`),
    ...jest.requireActual(`@countersign/messages/${language}/app.json`),
  }),
}));

test('a language applies at once, and is kept after a restart', async () => {
  await launchAs(company.requester);
  await openLink(linkTo('profile'));
  await tap(/^Language/);
  await tap('Deutsch', 'radio');
  await tap('Fertig');
  expect(await company.requester.me()).toMatchObject({ language: 'de' });

  launch();
  expect(await see('Neue Anforderung')).toBeVisible();
});
