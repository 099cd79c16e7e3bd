import { ApiError, withStallTimeout, type Endpoint } from '@countersign/client';
import { t } from 'i18next';
import type { NamedFile, Transfers } from './types';

/** The address of each downloaded file's copy in memory, by where it came from. */
const downloads = new Map<string, string>();

async function contentOf(uri: string): Promise<Blob> {
  const reply = await fetch(uri).catch(() => Promise.reject(new Error(t('files.gone'))));
  return reply.blob();
}

export async function sizeOf(uri: string): Promise<number> {
  return (await contentOf(uri)).size;
}

function fetchContent({ url, headers }: Endpoint, { mimeType }: NamedFile): Promise<Blob> {
  return withStallTimeout({}, async ({ signal, onProgress }) => {
    const unreachable = () => Promise.reject(ApiError.unreachable());
    const reply = await fetch(url, { headers, signal, cache: 'no-store' }).catch(unreachable);
    if (!reply.ok) throw ApiError.fromReply(await reply.json().catch(unreachable));

    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, stream) {
        onProgress(0);
        stream.enqueue(chunk);
      },
    });
    return new Response(reply.body?.pipeThrough(progressStream), { headers: { 'content-type': mimeType } })
      .blob()
      .catch(unreachable);
  });
}

function keep(key: string, content: Blob): string {
  const [earlier, uri] = [downloads.get(key), URL.createObjectURL(content)];
  if (earlier) URL.revokeObjectURL(earlier);
  downloads.set(key, uri);
  return uri;
}

export const transfers: Transfers = {
  async upload(api, { id, uri, name }, requestId, options) {
    const form = new FormData();
    if (requestId) form.append('requestId', requestId);
    form.append('name', name);
    form.append('file', await contentOf(uri), name);
    return api.files.upload(form, { ...options, key: id });
  },

  async download(api, file) {
    const endpoint = api.files.downloadEndpoint(file.id);
    return downloads.get(endpoint.url) ?? keep(endpoint.url, await fetchContent(endpoint, file));
  },

  downloadFresh: async (_api, endpoint, file) => keep(endpoint.url, await fetchContent(endpoint, file)),

  save(uri, { name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return Promise.resolve(true);
  },

  wipeDownloads() {
    for (const uri of downloads.values()) URL.revokeObjectURL(uri);
    downloads.clear();
  },
};
