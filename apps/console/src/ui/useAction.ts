import { useMutation } from '@tanstack/react-query';
import { isUnanswered, refreshAll } from '../api';
import { toastFailure } from './toast';
import { useOneAtATime } from './useOneAtATime';

const IN_DOUBT = 'It is not known whether this was done, so check before you try again.';

/**
 * A button's work outside a form, after an optional question. A failure is shown, and afterwards
 * whatever is on screen is loaded anew.
 */
export function useAction(work: () => Promise<unknown>, ask = () => Promise.resolve(true)) {
  const oneAtATime = useOneAtATime();
  const { mutateAsync, isPending } = useMutation({
    // It does the work that was asked about, even if the page has changed while the question was open.
    mutationFn: (asked: typeof work) => asked(),
    onError: (failure) =>
      toastFailure(isUnanswered(failure) ? { message: `${failure.message}. ${IN_DOUBT}` } : failure),
    onSettled: refreshAll,
  });
  const run = () => oneAtATime(async () => (await ask()) && Promise.allSettled([mutateAsync(work)]));
  return { run, busy: isPending };
}
