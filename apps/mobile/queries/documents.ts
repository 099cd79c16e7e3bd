import type { Api } from '@countersign/client';
import type { RequestDetail } from '@countersign/core';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import type { NamedFile } from '@/device/types';
import { useFileCalls } from './files';
import { NOT_PERSISTED } from './offline-cache';

export type DocumentKind = Parameters<Api['requests']['documentEndpoint']>[1];

/** The address of a copy on the device. The server draws a new one each time that it is opened. */
export function useDocument({ id }: RequestDetail, kind: DocumentKind, file: NamedFile, revision?: number) {
  const { requests } = useApi();
  const { downloadFresh } = useFileCalls();
  return useQuery({
    queryKey: ['documents', id, kind, revision],
    queryFn: () => downloadFresh(requests.documentEndpoint(id, kind, revision), file),
    staleTime: 'static',
    ...NOT_PERSISTED,
  });
}
