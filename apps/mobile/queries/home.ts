import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/context/services';

export const HOME_KEY = ['home'];

export function useHome() {
  const api = useApi();
  return useQuery({ queryKey: HOME_KEY, queryFn: api.home });
}
