import type { ImportKind, ImportQuery, ImportResult, PreviewedImport, SheetFormat } from '@countersign/core';
import axios from 'axios';
import type { Transport } from './transport';
import type { UploadOptions } from './upload';

/** The server says nothing between the upload's end and the last row, so the usual time limit is too short. */
const IMPORT_TIMEOUT_MS = 300_000;

export function spreadsheetCalls({ call, endpoint }: Transport) {
  const uploadConfig = (form: FormData, { onProgress, signal }: UploadOptions = {}) => ({
    data: form,
    signal,
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }: { progress?: number }) => onProgress?.(progress),
  });

  // Each form holds `file`, and optionally the person's choices.
  return {
    import: (kind: ImportKind, form: FormData, params: Omit<ImportQuery, 'preview'> = {}, options?: UploadOptions) =>
      call<ImportResult>('POST', `/imports/${kind}`, { ...uploadConfig(form, options), params }),
    /** A dry run that also tells how the columns were matched and what each row would do. */
    preview: (
      kind: ImportKind,
      form: FormData,
      { currency, ...options }: UploadOptions & Pick<ImportQuery, 'currency'> = {},
    ) =>
      call<PreviewedImport>('POST', `/imports/${kind}`, {
        ...uploadConfig(form, options),
        params: { dryRun: true, preview: true, currency },
      }),
    problemRows: (kind: ImportKind, format: SheetFormat, form: FormData) =>
      call<ArrayBuffer>('POST', `/imports/${kind}/problems.${format}`, {
        ...uploadConfig(form),
        responseType: 'arraybuffer',
      }),
    templateEndpoint: (kind: ImportKind, format: SheetFormat) => endpoint(`/imports/${kind}/template.${format}`),
    exportEndpoint: (name: string, format: SheetFormat, params: object = {}) =>
      endpoint(axios.getUri({ url: `/exports/${name}.${format}`, params })),
  };
}
