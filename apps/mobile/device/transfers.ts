import { ApiError, whileProgressing } from '@countersign/client';
import { FileItem } from '@countersign/core';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { t } from 'i18next';
import type { Transfers } from './types';

const downloads = () => new Directory(Paths.cache, 'downloads');
const nameOnDisk = ({ name }: FileItem) => name.replace(/[\\/:*?"<>|%#[\]{}^`]/g, '_').slice(-80);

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

export const transfers: Transfers = {
  async upload(api, { uri, name, mimeType }, requestId, options) {
    const file = new File(uri);
    if (!file.exists) throw new Error(t('files.gone'));

    const { url, headers } = api.files.uploadEndpoint();
    const { status, body } = await whileProgressing(options, ({ signal, onProgress }) =>
      file
        .upload(url, {
          uploadType: UploadType.MULTIPART,
          sessionType: 'foreground',
          fieldName: 'file',
          parameters: { name, ...(requestId && { requestId }) },
          mimeType,
          headers,
          signal,
          onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, bytesSent, 1)),
        })
        .catch(() => Promise.reject(ApiError.unreachable())),
    );
    if (status >= 300) throw ApiError.fromReply(parseReply(body));
    return FileItem.parse(parseReply(body));
  },

  async download(api, file) {
    const folder = new Directory(downloads(), file.id);
    const copy = new File(folder, nameOnDisk(file));
    // Android leaves part of a file behind when a download breaks off.
    if (copy.exists && copy.size === file.sizeBytes) return copy.uri;

    folder.create({ idempotent: true, intermediates: true });
    const { url, headers } = api.files.downloadEndpoint(file.id);
    try {
      await whileProgressing({}, ({ signal, onProgress }) =>
        File.downloadFileAsync(url, copy, {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten / file.sizeBytes),
        }),
      );
      return copy.uri;
    } catch (failure) {
      if (failure instanceof ApiError) throw failure;
      // The system does not pass the reply on, so an ordinary call finds out whether the session or the server is gone.
      await api.me();
      throw new Error(t('files.downloadFailed'), { cause: failure });
    }
  },

  async save(uri, file) {
    // The picker rejects when it is closed.
    const folder = await Directory.pickDirectoryAsync().catch(() => null);
    folder?.createFile(nameOnDisk(file), file.mimeType).write(await new File(uri).bytes());
    return folder !== null;
  },

  share: (uri, { name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  wipeDownloads() {
    if (downloads().exists) downloads().delete();
  },
};
