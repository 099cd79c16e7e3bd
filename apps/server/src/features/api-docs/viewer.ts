import { createRequire } from 'node:module';
import { refuse } from '@countersign/core';
import swagger from '@fastify/swagger';
import type SwaggerUi from '@fastify/swagger-ui';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { sendProblem } from '../../platform/http/error-responses';
import { Refused } from '../../platform/http/refused';
import { schemaController } from '../../platform/http/validation';
import { openApiDocument } from './document';
import type { ServedRoute } from './operation';
import { VIEWER_LOOK } from './viewer-styles';

// Kept out of the bundle, because it finds its scripts and styles beside its own source.
const swaggerUi = createRequire(import.meta.url)('@fastify/swagger-ui') as typeof SwaggerUi;

const notFound = (request: FastifyRequest, reply: FastifyReply) =>
  sendProblem(new Refused(refuse('not_found')), request, reply);

/** Puts Swagger UI on a second Fastify instance that never listens, since the running one accepts no more plugins. */
export async function openViewer(routes: ServedRoute[], publicUrl: string): Promise<FastifyInstance> {
  const viewer = Fastify({ schemaController })
    .setNotFoundHandler(notFound)
    .setErrorHandler((_, request, reply) => notFound(request, reply));
  await viewer.register(swagger, { mode: 'static', specification: { document: openApiDocument(routes, publicUrl) } });
  await viewer.register(swaggerUi, {
    ...VIEWER_LOOK,
    routePrefix: '/docs',
    uiConfig: { docExpansion: 'none', defaultModelsExpandDepth: 0 },
  });
  await viewer.ready();
  return viewer;
}
