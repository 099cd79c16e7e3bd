import { expect } from '@playwright/test';
import { test } from '../../support/app';
import { SWEEP } from '../../support/browser';
import { findForms } from '../../support/form-trials';
import { FORMS, NOT_TRIED, SIGN_OF_A_FORM } from './list';
import { trialsOf } from './trials';

test('every form in the source is on the list', () => {
  const inSource = ['app', 'components'].flatMap((folder) => findForms(`apps/mobile/${folder}`, SIGN_OF_A_FORM));
  expect([...Object.keys(FORMS), ...NOT_TRIED].sort()).toEqual(inSource.sort());
});

for (const [name, describe] of Object.entries(FORMS)) {
  test(`${name} crashes nothing, does nothing twice and shows what is stored`, SWEEP, async ({ company, openApp }) => {
    for (const [title, trial] of Object.entries(trialsOf(describe(company), company, openApp)))
      await test.step(title, trial);
  });
}
