import { skipToken, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

export const useUser = (id: string | null | undefined) =>
  useQuery({ queryKey: ['user', id], queryFn: id ? () => api.users.get(id) : skipToken }).data;
