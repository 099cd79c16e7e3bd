import { t } from 'i18next';
import type { Permit } from '@/components/form/SubmitControl';

/** The server's word on an action. One that it no longer lists may still have a form open. */
export function permitFor<Name extends string>(
  holder: { actions: (Permit & { name: Name })[] } | undefined,
  name: NoInfer<Name>,
): Permit {
  return holder?.actions.find((action) => action.name === name) ?? { enabled: false, reason: t('detail.notOffered') };
}
