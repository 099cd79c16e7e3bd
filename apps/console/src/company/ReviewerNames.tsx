import type { Reviewer } from '@countersign/core';
import { Text } from '@mantine/core';
import { t } from '../ui/messages';

/** It points out those who have left, since their reviews get stuck. */
export function ReviewerNames({ reviewers }: { reviewers: readonly Reviewer[] }) {
  const namesOf = (wanted: boolean) => reviewers.flatMap(({ name, active }) => (active === wanted ? name : []));
  const [names, leavers] = [namesOf(true), namesOf(false)];
  return (
    <>
      {t('common.commaList', { items: names })}
      {leavers.length > 0 && (
        <Text size="xs" c="var(--cs-red-text)">
          {t('reviewsPage.deactivated', { names: leavers, count: leavers.length })}
        </Text>
      )}
    </>
  );
}
