import { useMutation } from '@tanstack/react-query';
import { refreshAll } from '../api';
import { toastFailure } from './toast';

/**
 * A button's work outside a form, after an optional question. A failure is shown, and afterwards
 * whatever is on screen is loaded anew.
 */
export function useAction(work: () => Promise<unknown>, ask = () => Promise.resolve(true)) {
  const { mutate, isPending } = useMutation({ mutationFn: () => work(), onError: toastFailure, onSettled: refreshAll });
  return { run: () => void ask().then((yes) => yes && mutate()), busy: isPending };
}
