import { ApiError, whileProgressing, type Endpoint, type UploadOptions } from '@countersign/client';
import type { FileItem } from '@countersign/core';
import { t } from 'i18next';
import type { Transfers } from './types';

/** The address of each downloaded file's copy in memory, by its id. */
const downloads = new Map<string, string>();

async function contentOf(uri: string): Promise<Blob> {
  const reply = await fetch(uri).catch(() => Promise.reject(new Error(t('files.gone'))));
  return reply.blob();
}

export async function sizeOf(uri: string): Promise<number> {
  return (await contentOf(uri)).size;
}

async function fetchContent(
  { url, headers }: Endpoint,
  file: FileItem,
  { signal, onProgress }: Required<UploadOptions>,
) {
  const lost = () => Promise.reject(ApiError.unreachable());
  const reply = await fetch(url, { headers, signal, cache: 'no-store' }).catch(lost);
  if (!reply.ok) throw ApiError.fromReply(await reply.json().catch(lost));

  let received = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      received += chunk.length;
      onProgress(received / file.sizeBytes);
      stream.enqueue(chunk);
    },
  });
  return new Response(reply.body?.pipeThrough(counter), { headers: { 'content-type': file.mimeType } })
    .blob()
    .catch(lost);
}

export const transfers: Transfers = {
  async upload(api, { uri, name }, requestId, options) {
    const form = new FormData();
    if (requestId) form.append('requestId', requestId);
    form.append('name', name);
    form.append('file', await contentOf(uri), name);
    return api.files.upload(form, options);
  },

  async download(api, file) {
    const endpoint = api.files.downloadEndpoint(file.id);
    const uri =
      downloads.get(file.id) ??
      URL.createObjectURL(await whileProgressing({}, (options) => fetchContent(endpoint, file, options)));
    downloads.set(file.id, uri);
    return uri;
  },

  save(uri, { name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return Promise.resolve(true);
  },

  wipeDownloads() {
    for (const uri of downloads.values()) URL.revokeObjectURL(uri);
    downloads.clear();
  },
};
