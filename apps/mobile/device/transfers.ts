import { ApiError, withStallTimeout, type Api, type Endpoint } from '@countersign/client';
import { FileItem } from '@countersign/core';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { t } from 'i18next';
import type { NamedFile, Transfers } from './types';

const DOWNLOADS = 'downloads';
/** Where Expo's modules leave the copies that they hand over. */
const LEFT_BY_MODULES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Camera', 'Print'];

const nameOnDisk = ({ name }: NamedFile) => name.replace(/[\\/:*?"<>|%#[\]{}^`]/g, '_').slice(-80);

export function sizeOf(uri: string): Promise<number> {
  return Promise.resolve(new File(uri).size);
}

function parseReply(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw ApiError.unreachable();
  }
}

function placeFor(file: NamedFile, folderName: string): File {
  const folder = new Directory(Paths.cache, DOWNLOADS, folderName);
  folder.create({ idempotent: true, intermediates: true });
  return new File(folder, nameOnDisk(file));
}

/** iOS refuses a name that the folder already has. */
function freeName(folder: Directory, wanted: string): string {
  const taken = new Set(folder.list().map(({ name }) => name));
  let name = wanted;
  for (let copy = 2; taken.has(name); copy++) name = wanted.replace(/(\.\w+)?$/, ` (${copy})$1`);
  return name;
}

async function fetchInto(copy: File, api: Api, { url, headers }: Endpoint): Promise<string> {
  try {
    await withStallTimeout({}, ({ signal, onProgress }) =>
      File.downloadFileAsync(url, copy, { headers, signal, idempotent: true, onProgress: () => onProgress(0) }),
    );
    return copy.uri;
  } catch (failure) {
    if (failure instanceof ApiError) throw failure;
    // The system does not pass the reply on, so an ordinary call finds out whether the session or the server is gone.
    await api.me();
    throw new Error(t('files.downloadFailed'), { cause: failure });
  }
}

export const transfers: Transfers = {
  async upload(api, { id, uri, name, mimeType }, requestId, options) {
    const file = new File(uri);
    if (!file.exists) throw new Error(t('files.gone'));

    const { url, headers } = api.files.uploadEndpoint();
    const { status, body } = await withStallTimeout(options, ({ signal, onProgress }) =>
      file
        .upload(url, {
          uploadType: UploadType.MULTIPART,
          sessionType: 'foreground',
          fieldName: 'file',
          parameters: { name, ...(requestId && { requestId }) },
          mimeType,
          headers: { ...headers, 'idempotency-key': id },
          signal,
          onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, bytesSent, 1)),
        })
        .catch(() => Promise.reject(ApiError.unreachable())),
    );
    if (status >= 300) throw ApiError.fromReply(parseReply(body));
    return FileItem.parse(parseReply(body));
  },

  async download(api, file) {
    const copy = placeFor(file, file.id);
    // Android leaves part of a file behind when a download breaks off.
    if (copy.exists && copy.size === file.sizeBytes) return copy.uri;
    return fetchInto(copy, api, api.files.downloadEndpoint(file.id));
  },

  downloadFresh: (api, endpoint, file) => fetchInto(placeFor(file, 'fresh'), api, endpoint),

  async save(uri, file) {
    // The picker rejects when it is closed.
    const folder = await Directory.pickDirectoryAsync().catch(() => null);
    folder?.createFile(freeName(folder, nameOnDisk(file)), file.mimeType).write(await new File(uri).bytes());
    return folder !== null;
  },

  share: (uri, { name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async openPicked(file) {
    const picked = new File(file.uri);
    if (!picked.exists) throw new Error(t('files.gone'));
    // The system goes by the name on disk, which for a picked file is a random one.
    const copy = placeFor(file, file.id);
    if (!copy.exists) await picked.copy(copy);
    await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.name });
  },

  wipeDownloads() {
    for (const name of [DOWNLOADS, ...LEFT_BY_MODULES]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
