import { ApiError, type Endpoint, type UploadOptions } from '@countersign/client';
import type { FileDeletion, FileItem } from '@countersign/core';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi, useServices } from '@/context/services';
import { transfers } from '@/device/transfers';
import type { LocalFile, NamedFile } from '@/device/types';
import { ignoreNotFound } from './failures';
import { goodsInKeys } from './goods-in';
import { pagedQuery } from './paging';
import { requestKeys } from './requests';

export const FILES_KEY = ['files'];

export function useFiles(q: string) {
  return useInfiniteQuery({
    ...pagedQuery(FILES_KEY, useApi().files.list, { q }),
    placeholderData: keepPreviousData,
    refetchOnMount: 'always',
  });
}

export function useFileCalls() {
  const { t } = useTranslation();
  const { api, connection } = useServices();
  const queryClient = useQueryClient();

  /** The device makes transfers itself, so the client does not hear of a lost session or server. */
  function report(failure: unknown): never {
    if (failure instanceof ApiError) connection.onOutcome(failure);
    throw failure;
  }

  function showChanged(requestId?: string | null) {
    const keys = requestId ? [FILES_KEY, requestKeys.detail(requestId), goodsInKeys.order(requestId)] : [FILES_KEY];
    return Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  }

  return {
    upload: async (file: LocalFile, requestId: string | undefined, options: Required<UploadOptions>) => {
      const saved = await transfers.upload(api, file, requestId, options).catch((failure: unknown) => {
        // It may have arrived all the same.
        void showChanged(requestId);
        if (options.signal.aborted) throw new Error(t('files.stopped'));
        return report(failure);
      });
      await showChanged(saved.requestId);
      return saved;
    },

    download: (file: FileItem) => transfers.download(api, file).catch(report),

    downloadFresh: (endpoint: Endpoint, file: NamedFile) => transfers.downloadFresh(api, endpoint, file).catch(report),

    remove: async (file: FileItem, limit?: FileDeletion) => {
      await api.files.remove(file.id, limit).catch(ignoreNotFound);
      await showChanged(file.requestId);
      // A private file may belong to the draft of an offer, which its request shows.
      if (!file.requestId) await queryClient.invalidateQueries({ queryKey: requestKeys.details });
    },
  };
}
