import type { FileItem, RequestDetail } from '@countersign/core';
import { msg, type Translator } from '../../platform/messages';
import type { Table } from '../documents/send-table';

type IndexedRequest = Pick<RequestDetail, 'number' | 'title' | 'status' | 'total'> & { supplier?: string };

/** A dossier or a file in the ZIP. */
export interface IndexRow {
  request: IndexedRequest;
  path: string;
  sizeBytes: number;
  /** For a file, the one that was recorded at its upload. */
  sha256: string;
  /** Missing for a dossier. */
  file?: Pick<FileItem, 'name' | 'hidden'> & { ownerName: string; uploadedOn: string };
  problem?: 'missing' | 'changed';
}

function noteOn(t: Translator, { problem, file }: IndexRow): string | undefined {
  if (problem) return t(`dossierArchive.problem.${problem}`);
  return file?.hidden ? t('dossierArchive.hidden') : undefined;
}

export const indexTable = (t: Translator, rows: IndexRow[]): Table<IndexRow> => ({
  name: t('dossierArchive.indexName'),
  rows,
  columns: [
    { header: msg('reportExport.column.number'), width: 16, value: ({ request }) => request.number },
    { header: msg('reportExport.column.title'), width: 40, value: ({ request }) => request.title },
    { header: msg('reportExport.column.supplier'), value: ({ request }) => request.supplier },
    { header: msg('reportExport.column.status'), width: 12, value: ({ request }) => request.status },
    { header: msg('reportExport.column.total'), type: 'number', value: ({ request }) => request.total.amount },
    { header: msg('reportExport.column.currency'), width: 10, value: ({ request }) => request.total.currency },
    { header: msg('dossierArchive.column.path'), width: 50, value: ({ path }) => path },
    { header: msg('dossierArchive.column.note'), value: (row) => noteOn(t, row) },
    { header: msg('dossierArchive.column.uploadedAs'), value: ({ file }) => file?.name },
    { header: msg('dossierArchive.column.uploadedBy'), value: ({ file }) => file?.ownerName },
    { header: msg('dossierArchive.column.uploadedOn'), type: 'date', value: ({ file }) => file?.uploadedOn },
    { header: msg('dossierArchive.column.bytes'), type: 'number', value: ({ sizeBytes }) => sizeBytes },
    { header: msg('dossierArchive.column.sha256'), width: 68, value: ({ sha256 }) => sha256 },
  ],
});

/** Undefined if every file is there and unchanged. */
export function problemReport(t: Translator, rows: IndexRow[]): string | undefined {
  const lines = rows.flatMap(({ path, problem }) =>
    problem ? `${path}: ${t(`dossierArchive.problem.${problem}`)}` : [],
  );
  if (lines.length === 0) return undefined;
  return [t('dossierArchive.problemsHeading', { count: lines.length }), '', ...lines, ''].join('\r\n');
}
