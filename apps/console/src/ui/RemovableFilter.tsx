import { Button } from '@mantine/core';
import { mdiClose } from '@mdi/js';
import { Icon } from './Icon';
import { t } from './messages';

/** A filter that was set by a link and has no menu of its own. Pressing it removes the filter. */
export function RemovableFilter({ label, onClear }: { label: string; onClear: () => void }) {
  return (
    <Button
      size="xs"
      h={34}
      aria-label={t('filters.remove', { label })}
      rightSection={<Icon path={mdiClose} size={16} />}
      onClick={onClear}
    >
      {label}
    </Button>
  );
}
