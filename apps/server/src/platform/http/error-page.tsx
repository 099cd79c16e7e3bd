/** @jsxRuntime automatic @jsxImportSource preact */
import type { Translator } from '../messages';
import { Page } from '../pages/page';

/** For a browser that followed a link or sent a form, and would otherwise show the problem as JSON. */
export function errorPage(t: Translator, detail: string) {
  return (
    <Page t={t} title={t('httpProblem.page.title')}>
      <p class="banner" role="alert">
        {t('httpProblem.page.detail', { detail })}
      </p>
      <p>{t('httpProblem.page.advice')}</p>
    </Page>
  );
}
