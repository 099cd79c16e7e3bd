/** @jsxRuntime automatic @jsxImportSource preact */
import { LOGO, palette } from '@countersign/design';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import type { Translator } from '../messages';
import { PAGE_STYLES } from './styles';

function Logo({ colour }: { colour: string }) {
  return (
    <svg xmlns="http://www.w3.org/2000/svg" viewBox={LOGO.viewBox} width="72" height="72" aria-hidden="true">
      <path
        d={LOGO.path}
        fill="none"
        stroke={colour}
        stroke-width={LOGO.strokeWidth}
        stroke-linecap="round"
        stroke-linejoin="round"
      />
    </svg>
  );
}

const ICON = `data:image/svg+xml,${encodeURIComponent(renderToString(<Logo colour={palette('light').start} />))}`;

interface PageProps {
  title: string;
  /** The name beside the logo. */
  brand?: string;
  /** Rules that follow the common ones. */
  styles?: string;
  children: ComponentChildren;
}

/** The frame of the pages that the server draws. They work without script. */
export function Page({ t, title, brand = 'Countersign', styles = '', children }: PageProps & { t: Translator }) {
  return (
    <html lang={t.locale}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content={palette('light').start} />
        <title>{`${title} · ${brand}`}</title>
        <link rel="icon" href={ICON} />
        <style dangerouslySetInnerHTML={{ __html: PAGE_STYLES + styles }} />
      </head>
      <body>
        <header>
          <Logo colour="currentColor" />
          {brand}
        </header>
        <main>
          <h1>{title}</h1>
          {children}
        </main>
      </body>
    </html>
  );
}

export function sendPage(reply: FastifyReply, status: number, page: VNode): FastifyReply {
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${renderToString(page)}`);
}
