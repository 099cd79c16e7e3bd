import { MAX_LINES, type LineInput } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/form/Field';
import { LineRow } from '@/components/requests/LineRow';
import { AddTile } from '@/components/ui/AddTile';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { dotted } from '@/i18n/format';
import { LineSheet } from './LineSheet';

interface LinesProps {
  lines: LineInput[];
  currency: string;
  error?: string;
  onChange: (lines: LineInput[]) => void;
}

export function Lines({ lines, currency, error, onChange }: LinesProps) {
  const { t } = useTranslation();
  // One past the last line stands for a new one.
  const [editing, setEditing] = useState<number>();
  const add = () => setEditing(lines.length);

  function replace(index: number, ...replacement: LineInput[]) {
    onChange([...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)]);
    setEditing(undefined);
  }

  return (
    <Section
      title={dotted(t('detail.lines'), lines.length > 0 && String(lines.length))}
      aside={
        lines.length > 0 &&
        (lines.length < MAX_LINES ? (
          <LinkButton icon="plus-circle-outline" label={t('line.add')} onPress={add} />
        ) : (
          <Note>{t('line.full')}</Note>
        ))
      }
    >
      {lines.length === 0 ? (
        <AddTile icon="plus-circle-outline" label={t('line.add')} onPress={add} />
      ) : (
        <RowsCard>
          {lines.map((line, index) => (
            <LineRow key={index} line={line} currency={currency} index={index} onEdit={setEditing} />
          ))}
        </RowsCard>
      )}
      <FieldError message={error} />
      {editing !== undefined && (
        <LineSheet
          line={lines[editing]}
          currency={currency}
          onSave={(line) => replace(editing, line)}
          onRemove={() => replace(editing)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
