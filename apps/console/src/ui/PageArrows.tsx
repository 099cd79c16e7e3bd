import { ActionIcon } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { Icon } from './Icon';

interface Props {
  hasPrevious: boolean;
  hasNext: boolean;
  previous: () => void;
  next: () => void;
}

export function PageArrows({ hasPrevious, hasNext, previous, next }: Props) {
  return (
    <>
      <ActionIcon data-repeats variant="light" aria-label="Previous page" disabled={!hasPrevious} onClick={previous}>
        <Icon path={mdiChevronLeft} size={20} />
      </ActionIcon>
      <ActionIcon data-repeats variant="light" aria-label="Next page" disabled={!hasNext} onClick={next}>
        <Icon path={mdiChevronRight} size={20} />
      </ActionIcon>
    </>
  );
}
