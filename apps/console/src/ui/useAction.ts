import { useMutation } from '@tanstack/react-query';
import { isUnanswered, refreshAll } from '../services/api';
import { t } from './messages';
import { toastFailure } from './toast';
import { useOneAtATime } from './useOneAtATime';

/**
 * Runs a button's action outside a form, after an optional confirmation. It shows a failure as a toast, and then
 * reloads the data on screen.
 */
export function useAction(work: () => Promise<unknown>, ask = () => Promise.resolve(true)) {
  const oneAtATime = useOneAtATime();
  const { mutateAsync, isPending } = useMutation({
    // Runs the action that was confirmed, even if the page changed while the dialog was open.
    mutationFn: (asked: typeof work) => asked(),
    onError: (failure) =>
      toastFailure(isUnanswered(failure) ? { message: t('form.maybeDone', { problem: failure.message }) } : failure),
    onSettled: refreshAll,
  });
  const run = () => oneAtATime(async () => (await ask()) && Promise.allSettled([mutateAsync(work)]));
  return { run, busy: isPending };
}
