import { api, forgetSession, isSessionEnd } from '../api';
import { hasTicks } from '../reports/invoices/useTicksGuard';
import { confirm } from '../ui/confirm';
import { hasUnsavedWork } from '../ui/unsaved-work';
import { useAction } from '../ui/useAction';

async function signOut() {
  try {
    await api.sessions.signOut();
  } catch (failure) {
    // Only the server can end the session, and it may have done so although its answer was lost.
    const ended = await api.me().then(() => false, isSessionEnd);
    if (!ended) throw new Error('Signing out failed, so you are still signed in. Try again.', { cause: failure });
  }
  forgetSession();
}

const confirmSignOut = async () =>
  !(hasUnsavedWork() || hasTicks()) ||
  confirm({
    title: 'Sign out and discard your work?',
    body: hasUnsavedWork()
      ? 'What you entered on this page has not been saved.'
      : 'You have ticked invoices in Open invoices and not yet recorded their payments.',
    confirmLabel: 'Discard and sign out',
    cancelLabel: 'Stay',
    destructive: true,
  });

export const useSignOut = () => useAction(signOut, confirmSignOut);
