import type { ImportResult } from '@countersign/core';
import { SimpleGrid } from '@mantine/core';
import { mdiAlertCircleOutline, mdiEqual, mdiPencilOutline, mdiPlus } from '@mdi/js';
import { FigureCard } from '../../ui/Card';
import { formatDecimal } from '../../ui/format';
import { t } from '../../ui/messages';

export const RESULT_STYLES = {
  created: { tone: 'green', icon: mdiPlus },
  updated: { tone: 'blue', icon: mdiPencilOutline },
  unchanged: { tone: 'grey', icon: mdiEqual },
  rejected: { tone: 'red', icon: mdiAlertCircleOutline },
} as const;
export type RowResult = keyof typeof RESULT_STYLES;

interface Props {
  counts: ImportResult & { rejected: number };
  notes: Record<RowResult, string>;
}

export function ResultCounts({ counts, notes }: Props) {
  return (
    <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }}>
      {(['created', 'updated', 'unchanged', 'rejected'] as const).map((result) => {
        const allClear = result === 'rejected' && counts.rejected === 0;
        const { tone, icon } = RESULT_STYLES[result];
        return (
          <FigureCard
            key={result}
            label={t(`importPage.results.${result}`)}
            icon={icon}
            tone={allClear ? 'grey' : tone}
            value={formatDecimal(counts[result])}
            note={allClear ? t('importPage.noProblems') : notes[result]}
          />
        );
      })}
    </SimpleGrid>
  );
}
