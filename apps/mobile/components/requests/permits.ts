import type { Button } from '@countersign/core';
import { t } from 'i18next';

/** The server's word on an action. One that it no longer lists may still have a form open. */
export function permitFor<Name extends string>(
  holder: { actions: Button<Name>[] } | undefined,
  name: NoInfer<Name>,
): Omit<Button<Name>, 'name'> {
  return holder?.actions.find((action) => action.name === name) ?? { enabled: false, reason: t('detail.notOffered') };
}
