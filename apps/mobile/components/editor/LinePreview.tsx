import { estimatedTotal, estimateFits, type LineInput, type PickedChoices } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineRow } from '@/components/requests/LineRow';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Row, SpaceBetween } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { dotted, labelled, showMoney } from '@/i18n/format';
import type { LineReading } from '@/queries/line-import';
import { ColumnMatching } from './ColumnMatching';
import { ReadingChoices, ReadingNotes } from './ReadingNotes';

/** A wrong column spoils every row, and must not push the way to correct it out of sight. */
const PROBLEMS_SHOWN_AT_FIRST = 3;

interface LinePreviewProps {
  reading: LineReading;
  currency: string;
  onPick: (picked: PickedChoices) => void;
}

export function LinePreview({ reading, currency, onPick }: LinePreviewProps) {
  const { t } = useTranslation();
  const { lines, headers, picked } = reading;
  return (
    <>
      <Problems reading={reading} />
      <ReadingNotes reading={reading} onPick={onPick} />
      <ReadingChoices reading={reading} onPick={onPick} />
      {headers.length > 0 && (
        <ColumnMatching
          outline={reading}
          picked={picked.columns}
          onMatch={(columns) => onPick({ ...picked, columns })}
        />
      )}
      {lines.length > 0 && (
        <>
          <Note className="px-1">{t('lineImport.currency', { currency })}</Note>
          <RowsCard>
            {lines.map((line, index) => (
              <LineRow key={index} line={line} currency={currency} index={index} />
            ))}
          </RowsCard>
        </>
      )}
    </>
  );
}

function Problems({ reading: { problems, rejected } }: { reading: LineReading }) {
  const { t } = useTranslation();
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? rejected : rejected.slice(0, PROBLEMS_SHOWN_AT_FIRST);
  const [first] = problems;
  if (!first) return null;
  // If no row was rejected, the problem concerns the whole spreadsheet.
  if (rejected.length === 0) {
    return (
      <Banner urgent tone="red" icon="alert-circle-outline">
        {first.message}
      </Banner>
    );
  }
  return (
    <View role="group" aria-label={t('lineImport.problems')} className="gap-2">
      <Banner urgent tone="amber" icon="alert-outline">
        {t('lineImport.leftOut', { count: rejected.length })}
      </Banner>
      <RowsCard>
        {shown.map(({ row, cells, problems: rowProblems }) => (
          <Row key={row} title={t('lineImport.row', { row: String(row) })}>
            <Note className="line-clamp-2">{dotted(...cells)}</Note>
            {rowProblems.map(({ field, column, message }) => (
              <Note key={field} strong colour="red">
                {column ? labelled(column, message) : message}
              </Note>
            ))}
          </Row>
        ))}
        {shown.length < rejected.length && <LinkButton label={t('common.showAll')} onPress={() => setShowAll(true)} />}
      </RowsCard>
    </View>
  );
}

export function PreviewTotal({ lines, currency }: { lines: LineInput[]; currency: string }) {
  const { t } = useTranslation();
  if (lines.length === 0 || !estimateFits(lines, currency)) return null;
  return (
    <SpaceBetween role="status" className="px-1">
      <Text colour="muted">{t('lineImport.total', { count: lines.length })}</Text>
      <Text variant="title">{showMoney(estimatedTotal(lines, currency))}</Text>
    </SpaceBetween>
  );
}
