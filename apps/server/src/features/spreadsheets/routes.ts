import {
  BANK_ACCOUNT_ROLES,
  checkImporter,
  checkImportSize,
  checkMayRead,
  CODING_ROLES,
  IMPORT_KINDS,
  ImportChoices,
  ImportQuery,
  invalid,
  isCodingKind,
  LineImportQuery,
  LIST_KINDS,
  MAX_FILE_BYTES,
  maxImportBytes,
  SHEET_FORMATS,
  type ImportKind,
} from '@countersign/core';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { inTurns } from '../../platform/event-loop-turns';
import { leastFileBytes, limitBytesAtOnce, mostBytes } from '../../platform/http/bytes-at-once';
import { enforce, Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { msg } from '../../platform/messages';
import { forCall } from '../../platform/workers/for-call';
import type { Services } from '../../purchases/services';
import { sendTable } from '../documents/send-table';
import { auditTable, deputyTable, listTable, problemTable, templateTable } from './export-tables';
import { importFile } from './import-file';
import { jsonStream } from './json-stream';

// One byte more than the limit is read, to tell a file that is too large from one that just fits.
const formFor = (kind: ImportKind) => ({
  throwFileSizeLimit: false,
  limits: { fileSize: maxImportBytes(kind) + 1, files: 1, fields: 10, fieldSize: 16_384 },
});

/** An import is held in memory until it is answered. */
const MAX_BYTES_AT_ONCE = 2 * MAX_FILE_BYTES;

/** Copies each chunk as it comes. Uploads that start together end together, and joining them only then holds up other calls. */
async function readInTurns(file: AsyncIterable<Buffer>, most: number): Promise<Buffer<ArrayBuffer>> {
  const bytes = Buffer.allocUnsafeSlow(most);
  let length = 0;
  for await (const chunk of inTurns(file)) length += chunk.copy(bytes, length);
  return bytes.subarray(0, length);
}

async function readForm(request: FastifyRequest, kind: ImportKind) {
  const malformed = new Refused(invalid('file', msg('importFile.malformedForm')));
  const fields: Record<string, unknown> = {};
  const form = formFor(kind);
  let bytes: Buffer<ArrayBuffer> | undefined;
  try {
    for await (const part of request.parts(form)) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else bytes = await readInTurns(part.file, mostBytes(request, form.limits.fileSize));
    }
  } catch {
    throw malformed;
  }
  if (!bytes) throw malformed;
  enforce(checkImportSize(kind, bytes.length));
  return { bytes, choices: ImportChoices.parse(fields) };
}

export function spreadsheetRoutes(app: Http, services: Services): void {
  app.register(multipart);
  const withinLimit = limitBytesAtOnce(MAX_BYTES_AT_ONCE, msg('importFile.busy'));

  async function importUpload(request: FastifyRequest, kind: ImportKind, query: ImportQuery) {
    const { person, language } = request.caller;
    enforce(checkImporter(person, kind));
    enforce(checkImportSize(kind, leastFileBytes(request)));
    const workers = forCall(services.workers, request.call);
    return withinLimit(request, maxImportBytes(kind), async () =>
      importFile({ ...services, workers }, person, { ...query, ...(await readForm(request, kind)), kind, language }),
    );
  }

  for (const kind of IMPORT_KINDS) {
    const querystring = kind === 'lines' ? LineImportQuery : ImportQuery;
    app.post(`/imports/${kind}`, { schema: { querystring } }, async (request, reply) => {
      const { preview, ...result } = await importUpload(request, kind, request.query);
      const answer = request.query.preview ? { ...result, preview } : result;
      return reply.type('application/json; charset=utf-8').send(jsonStream(answer));
    });

    for (const format of SHEET_FORMATS) {
      app.get(`/imports/${kind}/template.${format}`, async ({ caller }, reply) => {
        enforce(checkImporter(caller.person, kind));
        return sendTable(reply, format, await templateTable(services.db, caller, kind));
      });

      app.post(`/imports/${kind}/problems.${format}`, async (request, reply) => {
        const { preview } = await importUpload(request, kind, { ...querystring.parse(request.query), dryRun: true });
        return sendTable(reply, format, problemTable(kind, preview));
      });
    }
  }

  // Not under /exports, all of which an API key may read.
  for (const format of SHEET_FORMATS) {
    app.get(`/audit.${format}`, ({ caller, query }, reply) => {
      enforce(checkMayRead(caller.person, ['admin']));
      return sendTable(reply, format, auditTable(services.db, caller, query));
    });
    app.get(`/delegations.${format}`, ({ caller, query }, reply) =>
      sendTable(reply, format, deputyTable(caller, query)),
    );
  }

  for (const kind of LIST_KINDS) {
    for (const format of SHEET_FORMATS) {
      app.get(`/exports/${kind}.${format}`, async ({ caller, query }, reply) => {
        const readers = isCodingKind(kind) ? CODING_ROLES : (['admin'] as const);
        enforce(checkMayRead(caller.person, kind === 'bank-accounts' ? BANK_ACCOUNT_ROLES : readers));
        return sendTable(reply, format, await listTable(services.db, caller, kind, query));
      });
    }
  }
}
