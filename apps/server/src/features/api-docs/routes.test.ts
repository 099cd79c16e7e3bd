import { WEBHOOK_TYPES } from '@countersign/core';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { startCompanyWithRoutes, SUBJECTS } from '../../../../../test/support/routes';

test('the description is valid OpenAPI, and has every route but the pages, with its schemas', async () => {
  const { url, routes } = await startCompanyWithRoutes();
  const document = await (await fetch(`${url}/docs/json`)).json();
  expect(await new Validator().validate(structuredClone(document))).toEqual({ valid: true });

  const operations = Object.fromEntries(
    Object.entries(document.paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, each]) => [
        `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
        each,
      ]),
    ),
  );
  const open = ['GET /health', 'GET /installation', 'POST /setup', 'POST /auth/session'];
  const guarded = routes
    .map(({ name }) => name)
    .filter((name) => !SUBJECTS.some(({ PUBLIC }) => PUBLIC?.includes(name)));
  const those = (matches) => Object.keys(operations).filter((name) => matches(operations[name], name));
  expect(Object.keys(operations).sort()).toEqual([...open, ...guarded].sort());
  expect(those(({ security }) => security.length === 0)).toEqual(open);
  expect(
    those(({ summary }) => !summary),
    'without a line in openapi/subjects.ts',
  ).toEqual([]);
  expect(
    those(({ responses }, name) => name.startsWith('GET') && !responses[200]),
    'without an answer',
  ).toEqual([]);
  expect(new Set(Object.values(operations).map(({ operationId }) => operationId)).size).toBe(
    open.length + guarded.length,
  );
  expect(Object.keys(document.webhooks)).toEqual(WEBHOOK_TYPES);

  const bodyOf = (name, type) => operations[name].requestBody.content[type].schema;
  expect(bodyOf('POST /requests', 'application/json')).toMatchObject({
    required: ['title', 'neededBy', 'costCentre', 'currency', 'lines'],
    properties: { lines: { maxItems: 100, items: { required: ['description', 'quantity', 'estUnitPrice'] } } },
  });
  expect(bodyOf('POST /files', 'multipart/form-data').required).toEqual(['file']);
  expect(operations['POST /requests/:id/cancel']).toMatchObject({
    security: [{ session: [] }],
    parameters: [
      { name: 'id' },
      { name: 'idempotency-key', in: 'header', required: false },
      { name: 'idempotency-fingerprint', in: 'header', required: false },
    ],
    responses: { 200: { content: { 'application/json': { schema: { $ref: '#/components/schemas/RequestDetail' } } } } },
  });
  expect(operations['GET /exports/requests.csv']).toMatchObject({
    security: [{ apiKey: [] }, { session: [] }],
    responses: { 200: { content: { 'text/csv': {} } } },
  });
  const query = operations['GET /requests'].parameters.map(({ name, required, schema }) => [
    name,
    required || schema.type,
  ]);
  expect(Object.fromEntries(query)).toMatchObject({ limit: 'integer', mine: 'boolean', updatedSince: 'string' });
});
