import type { Button } from '@countersign/core';
import { t } from 'i18next';

/** Whether the server allows an action, and if not, why. One that it no longer lists is disabled. */
export function availabilityOf<Name extends string>(
  item: { actions: Button<Name>[] } | undefined,
  name: NoInfer<Name>,
): Omit<Button<Name>, 'name'> {
  return item?.actions.find((action) => action.name === name) ?? { enabled: false, reason: t('detail.notOffered') };
}
