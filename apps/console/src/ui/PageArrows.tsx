import { ActionIcon } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { Icon } from './Icon';
import { t } from './messages';

interface Props {
  hasPrevious: boolean;
  hasNext: boolean;
  previous: () => void;
  next: () => void;
}

export function PageArrows({ hasPrevious, hasNext, previous, next }: Props) {
  return (
    <>
      <ActionIcon
        data-repeats
        variant="light"
        aria-label={t('table.previousPage')}
        disabled={!hasPrevious}
        onClick={previous}
      >
        <Icon path={mdiChevronLeft} size={20} />
      </ActionIcon>
      <ActionIcon data-repeats variant="light" aria-label={t('table.nextPage')} disabled={!hasNext} onClick={next}>
        <Icon path={mdiChevronRight} size={20} />
      </ActionIcon>
    </>
  );
}
