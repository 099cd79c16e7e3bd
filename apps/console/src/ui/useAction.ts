import { useMutation } from '@tanstack/react-query';
import { refreshAll } from '../api';
import { toastFailure } from './toast';

/** A button's work outside a form. A failure is shown, and afterwards whatever is on screen is loaded anew. */
export function useAction(work: () => Promise<unknown>) {
  const { mutate, isPending } = useMutation({ mutationFn: () => work(), onError: toastFailure, onSettled: refreshAll });
  return { run: () => mutate(), busy: isPending };
}
