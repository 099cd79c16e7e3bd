import { t } from 'i18next';
import { company, launchAs, linkTo, openLink, launch } from './support/app';
import { see, tap } from './support/interactions';

// Only Metro has `require.context`.
jest.mock('@/device/catalogue', () => ({
  loadCatalogue: async (language) =>
    language === 'en'
      ? jest.requireActual('@/device/catalogue').loadCatalogue(language)
      : {
          ...jest.requireActual(`@countersign/messages/${language}/shared.json`),
          ...jest.requireActual(`@countersign/messages/${language}/app.json`),
        },
}));

test('a language applies at once, and is kept after a restart', async () => {
  await launchAs(company.requester);
  await openLink(linkTo('profile'));
  await tap(/^Language/);
  await tap('Français', 'radio');
  await see('Langue');
  expect(t('time.duration.days', { count: 0 })).toMatch(/^0\sjour$/);
  await tap('Deutsch', 'radio');
  await tap('Fertig');
  expect(await company.requester.me()).toMatchObject({ language: 'de' });

  launch();
  expect(await see('Neue Anforderung')).toBeVisible();
});
