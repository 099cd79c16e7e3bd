import { KEY_PURPOSES } from '@countersign/core';
import type { ZodType } from 'zod';
import { isOpenToKeys } from '../api-keys/key-access';
import { entryOf } from './descriptions';
import { answerSchema, inputSchema } from './json-schemas';
import { json, otherAnswerOf, uploadOf } from './media';

export interface ServedRoute {
  method: string;
  url: string;
  needsToken: boolean;
  schema: Partial<Record<'querystring' | 'headers' | 'body', ZodType>> & { response?: { 200: ZodType } };
}

const PATH_PARAMETER = /:(\w+)/g;

export const pathOf = ({ url }: ServedRoute) => url.replace(PATH_PARAMETER, '{$1}');

/** `GET /requests/:id` becomes `getRequestsById`. */
const operationIdOf = ({ method, url }: ServedRoute) =>
  method.toLowerCase() + url.replaceAll(':', 'by-').replace(/\W+(\w)/g, (_, first: string) => first.toUpperCase());

function parametersIn(place: 'query' | 'header', fields: ZodType | undefined) {
  const { properties = {}, required = [] } = fields ? inputSchema(fields) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    description: typeof schema === 'object' ? schema.description : undefined,
    schema,
  }));
}

/**
 * A route's OpenAPI operation. Undefined for HTML pages, which are the routes with no token and no declared response.
 */
export function operationOf(route: ServedRoute) {
  const { method, url, needsToken, schema } = route;
  const name = `${method} ${url}`;
  const answer = schema.response ? json(answerSchema(schema.response[200])) : otherAnswerOf(name);
  if (!needsToken && !answer) return undefined;

  const body = schema.body ? json(inputSchema(schema.body)) : uploadOf(name);
  const bearers = KEY_PURPOSES.some((purpose) => isOpenToKeys(method, url, purpose))
    ? ['apiKey', 'session']
    : ['session'];
  return {
    ...entryOf(name),
    operationId: operationIdOf(route),
    security: needsToken ? bearers.map((bearer) => ({ [bearer]: [] })) : [],
    parameters: [
      ...[...url.matchAll(PATH_PARAMETER)].map(([, parameter]) => ({
        name: parameter,
        in: 'path',
        required: true,
        schema: { type: 'string' },
      })),
      ...parametersIn('query', schema.querystring),
      ...parametersIn('header', schema.headers),
    ],
    requestBody: body && { required: true, ...body },
    responses: {
      ...(answer ? { 200: { description: 'OK', ...answer } } : { 204: { description: 'Done' } }),
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}
