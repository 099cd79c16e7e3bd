import type { FastifyInstance, RouteHandler } from 'fastify';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import type { ServedRoute } from './operation';

/** Call it before any route is added. The description and its viewer are loaded when someone first asks for them. */
export function describeApi(app: Http, { publicUrl }: Services): void {
  const routes: ServedRoute[] = [];
  app.addHook('onRoute', function ({ method: methods, url, schema = {} }) {
    const needsToken = this.hasRequestDecorator('caller');
    for (const method of [methods].flat())
      routes.push({ method, url, needsToken, schema: schema as ServedRoute['schema'] });
  });

  let viewer: Promise<FastifyInstance> | undefined;
  const handOver: RouteHandler = async (request, reply) => {
    viewer ??= import('./viewer').then(({ openViewer }) => openViewer(routes, publicUrl));
    (await viewer).routing(request.raw, reply.hijack().raw);
  };
  app.register((docs) => {
    for (const path of ['/docs', '/docs/*']) docs.get(path, handOver);
  });
}
