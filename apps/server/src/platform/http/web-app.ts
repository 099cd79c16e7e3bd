import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import { refuse } from '@countersign/core';
import fastifyStatic from '@fastify/static';
import { isLoopback } from '../loopback';
import { Refused } from './refused';
import type { Http } from './server';

/** Bundlers put a hash of the content into the names of the files in these folders. */
const NEVER_CHANGES = /^[\\/](_expo|assets)[\\/]/;

/** Serves a built single-page app under a prefix such as `/app`. Its own router gets every address that is no file. */
export function serveWebApp(
  http: Http,
  { prefix, folder, publicUrl }: Record<'prefix' | 'folder' | 'publicUrl', string>,
) {
  const home = new URL(publicUrl);
  http.get(prefix, (_, reply) => reply.redirect(`${publicUrl}${prefix}/`));

  http.register(
    (app) => {
      // To a browser, localhost and 127.0.0.1 are two sites, and a sign-in begun on one cannot end on the other.
      app.addHook('onRequest', async ({ hostname, port, url }, reply) => {
        const otherName = isLoopback(home.hostname) && isLoopback(hostname) && hostname !== home.hostname;
        if (otherName && String(port) === home.port) await reply.redirect(publicUrl + url);
      });
      app.register(fastifyStatic, {
        root: folder,
        suppressWarning: true,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, path) {
          const forever = NEVER_CHANGES.test(path.slice(folder.length));
          void reply.header('cache-control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
          // A file is the same in every language.
          void reply.header('vary', 'accept-encoding');
        },
      });
      app.setNotFoundHandler(({ method, url }, reply) => {
        const isPage = method === 'GET' && extname(url.replace(/\?.*/, '')) === '';
        if (!isPage || !existsSync(`${folder}/index.html`)) throw new Refused(refuse('not_found'));
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix },
  );
}
