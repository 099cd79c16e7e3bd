import { BANK_FILE_READERS, mayRead } from '@countersign/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { useMe } from '../../services/session';

/** Undefined while it loads, and for someone who may not see bank files. */
export function useBankStatus() {
  const enabled = mayRead(useMe(), BANK_FILE_READERS);
  return useQuery({ queryKey: ['bank status'], queryFn: api.bankFiles.status, enabled }).data;
}

export const useBankFile = (id: string) =>
  useQuery({ queryKey: ['bank file', id], queryFn: () => api.bankFiles.get(id) });

export const bankFilePath = ({ id }: { id: string }) => `/bank/files/${id}`;
