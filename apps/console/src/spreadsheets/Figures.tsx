import type { ImportResult } from '@countersign/core';
import { SimpleGrid } from '@mantine/core';
import { mdiAlertCircleOutline, mdiEqual, mdiPencilOutline, mdiPlus } from '@mdi/js';
import { FigureCard } from '../ui/Card';
import { formatDecimal } from '../ui/format';

export const RESULTS = {
  created: { label: 'New', plural: 'New', tone: 'green', icon: mdiPlus },
  updated: { label: 'Update', plural: 'Updates', tone: 'blue', icon: mdiPencilOutline },
  unchanged: { label: 'No change', plural: 'No change', tone: 'grey', icon: mdiEqual },
  rejected: { label: 'Problem', plural: 'Problems', tone: 'red', icon: mdiAlertCircleOutline },
} as const;
export type RowResult = keyof typeof RESULTS;

interface Props {
  counts: ImportResult & { rejected: number };
  notes: Record<RowResult, string>;
}

export function Figures({ counts, notes }: Props) {
  return (
    <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }}>
      {(['created', 'updated', 'unchanged', 'rejected'] as const).map((result) => {
        const allClear = result === 'rejected' && counts.rejected === 0;
        const { plural, tone, icon } = RESULTS[result];
        return (
          <FigureCard
            key={result}
            label={plural}
            icon={icon}
            tone={allClear ? 'grey' : tone}
            value={formatDecimal(counts[result])}
            note={allClear ? 'Every row is fine' : notes[result]}
          />
        );
      })}
    </SimpleGrid>
  );
}
