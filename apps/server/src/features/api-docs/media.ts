import { ImportChoices, ImportNote, type ImportResult } from '@countersign/core';
import * as z from 'zod';
import { answerSchema, type JsonSchema } from './json-schemas';

// Bodies that no route's schema describes, by route names such as `GET /files/:id`.

const BYTES: JsonSchema = { type: 'string', format: 'binary' };
const TEXT: JsonSchema = { type: 'string' };

export const content = (type: string, schema: JsonSchema) => ({ content: { [type]: { schema } } });
export const json = (schema: JsonSchema) => content('application/json', schema);

const form = (fields: Record<string, string>) =>
  content('multipart/form-data', {
    type: 'object',
    required: ['file'],
    properties: {
      file: { ...BYTES, description: 'At most 25 MB' },
      ...Object.fromEntries(Object.entries(fields).map(([name, description]) => [name, { ...TEXT, description }])),
    },
  });

const IMPORT_CHOICES: Record<keyof ImportChoices, string> = {
  columns: 'JSON from field to header, such as {"name": "Company"}',
  sheet: 'The name of a workbook’s sheet, or of a file in a ZIP',
  encoding: 'For text that is not Unicode, such as windows-1250',
  decimalMark: 'A point or a comma, for numbers like 1,234',
  dateOrder: 'day-first or month-first, for dates like 01/02/2027',
  budgetYear: 'The year in which the budgets’ financial year starts',
  keepRows: 'Rows to keep although they look like totals, such as 5,9',
  stepDown: 'true, if the file may take away your own Administrator role',
};

const UPLOADS = [
  [/^POST \/files$/, form({ requestId: 'Without one the file is private', name: 'Replaces the file’s own name' })],
  [/^POST \/(incoming-invoices|bank-statements)$/, form({})],
  [
    /^POST \/incoming-invoices\/record-file$/,
    form({ invoice: 'As JSON, the body of POST /incoming-invoices/{id}/record' }),
  ],
  [/^POST \/imports\//, form(IMPORT_CHOICES)],
] as const;

const Imported: z.ZodType<Omit<ImportResult, 'rows'>> = z.object({
  saved: z.boolean(),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  problems: z.array(
    z.object({
      row: z.number(),
      column: z.string().nullable(),
      field: z.string().nullable(),
      message: z.string(),
      choice: ImportChoices.keyof().optional(),
    }),
  ),
  notes: z.array(ImportNote),
  rows: z.array(z.record(z.string(), z.unknown())),
});

const ANSWERS = [
  [/\.csv$/, content('text/csv', TEXT)],
  [/\.xlsx$/, content('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', BYTES)],
  [/\.xml$/, content('application/xml', TEXT)],
  [/\.pdf$/, content('application/pdf', BYTES)],
  [/\.zip$/, content('application/zip', BYTES)],
  [/^GET \/files\/:id$/, content('*/*', BYTES)],
  [/^GET \/incoming-invoices\/:id\/(original|document)$/, content('*/*', BYTES)],
  [/^GET \/company\/logo$/, content('image/*', BYTES)],
  [/^GET \/events$/, content('text/event-stream', TEXT)],
  [/^GET \/metrics$/, content('text/plain', TEXT)],
  [/^GET \/health$/, json(answerSchema(z.object({ status: z.string(), setUp: z.boolean() })))],
  [/^POST \/imports\//, json(answerSchema(Imported))],
] as const;

export const uploadOf = (route: string) => UPLOADS.find(([routes]) => routes.test(route))?.[1];
export const otherAnswerOf = (route: string) => ANSWERS.find(([routes]) => routes.test(route))?.[1];
