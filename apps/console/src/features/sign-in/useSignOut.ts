import { api, forgetSession, isSessionEnd } from '../../services/api';
import { hasTicks } from '../../services/ticked-invoices';
import { hasUnsavedWork } from '../../services/unsaved-work';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { useAction } from '../../ui/useAction';

async function signOut() {
  try {
    await api.sessions.signOut();
  } catch (failure) {
    // Only the server can end the session, and it may have done so although its answer was lost.
    const ended = await api.me().then(() => false, isSessionEnd);
    if (!ended) throw new Error(t('signOut.failed'), { cause: failure });
  }
  forgetSession();
}

const confirmSignOut = async () =>
  !(hasUnsavedWork() || hasTicks()) ||
  confirm({
    title: t('signOut.confirmTitle'),
    body: hasUnsavedWork() ? t('signOut.unsavedForm') : t('signOut.tickedInvoices'),
    confirmLabel: t('signOut.confirm'),
    cancelLabel: t('signOut.stay'),
    destructive: true,
  });

export const useSignOut = () => useAction(signOut, confirmSignOut);
