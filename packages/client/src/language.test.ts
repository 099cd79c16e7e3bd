import { expect, onTestFinished, test, vi } from 'vitest';
import { createLanguageSwitch } from './language';

const person = (language) => ({ language, company: { language: 'es' } });

/** `reachable` is the languages whose catalogues load. */
function device(deviceTags, reachable) {
  const shown = [];
  const load = async (language) => (reachable.includes(language) ? language : Promise.reject(new Error('Offline')));
  return { ...createLanguageSwitch({ load, apply: (language) => shown.push(language), deviceTags }), shown };
}

test('a person’s language goes before the device’s, and that before the company’s', async () => {
  const [swiss, italian] = ['de-CH', 'it-IT'].map((tag) => device([tag], ['en', 'de', 'fr', 'es']));
  for (const me of [null, person('fr'), person(null)]) await Promise.all([swiss.follow(me), italian.follow(me)]);
  expect(swiss.shown).toEqual(['de', 'fr', 'de']);
  expect(italian.shown).toEqual(['en', 'fr', 'es']);
});

test('a start takes another catalogue if its own fails, and the right one once that loads', async () => {
  const reachable = ['en', 'de'];
  const { follow, shown } = device(['de-DE'], reachable);
  await follow(person('fr'));
  await follow(person('es'));
  expect(shown).toEqual(['de']);
  reachable.push('fr');
  await follow(person('fr'));
  expect(shown).toEqual(['de', 'fr']);
});

test('a start with no catalogue at all waits, and tries again by itself', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const reachable = [];
  const { follow, shown } = device(['de-DE'], reachable);
  const started = vi.fn();
  void follow(null).then(started);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(started).not.toHaveBeenCalled();

  reachable.push('en', 'de');
  await vi.advanceTimersByTimeAsync(3000);
  expect(started).toHaveBeenCalled();
  expect(shown).toEqual(['de']);
});
