/** @jsxRuntime automatic @jsxImportSource preact */
import { Page } from '../pages/page';

/** For someone who came with a form or a link, and has no app to put a problem into words. */
export function troublePage(detail: string) {
  return (
    <Page title="That did not work">
      <p class="banner" role="alert">
        {detail}.
      </p>
      <p>Reload this page to try again.</p>
    </Page>
  );
}
