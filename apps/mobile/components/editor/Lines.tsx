import { MAX_LINES, type LineInput, type LineSuggestion } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form/Field';
import { LineRow } from '@/components/requests/LineRow';
import { AddTile } from '@/components/ui/AddTile';
import { LinkButton } from '@/components/ui/Button';
import { Divided, RowsCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { dotted } from '@/i18n/format';
import type { OpenLine } from '@/queries/drafts';
import { LineImport } from './LineImport';
import { LineSheet } from './LineSheet';

/** A browser skips the blocks that are out of sight. It would otherwise lay out every line for each key typed above. */
const BLOCK = 10;

interface LinesProps {
  lines: LineInput[];
  currency: string;
  error?: string;
  /** The line that was half typed when the editor last closed. Its sheet opens again. */
  openLine?: OpenLine;
  onChange: (lines: LineInput[]) => void;
  onOpenLineChange: (line: OpenLine | undefined) => void;
  /** A line that was filled in from an earlier purchase has been saved. */
  onSuggestionUsed: (suggestion: LineSuggestion) => void;
}

export function Lines({ lines, currency, error, openLine, onChange, onOpenLineChange, onSuggestionUsed }: LinesProps) {
  const { t } = useTranslation();
  // An index past the last line means a new line.
  const [editing, setEditing] = useState(openLine?.index);
  const [entered, setEntered] = useState(openLine?.typed);
  const [importing, setImporting] = useState(false);
  const add = () => setEditing(lines.length);

  function close() {
    setEditing(undefined);
    setEntered(undefined);
    onOpenLineChange(undefined);
  }

  function replace(index: number, ...replacement: LineInput[]) {
    onChange([...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)]);
    close();
  }

  function append(imported: LineInput[]) {
    onChange([...lines, ...imported]);
    setImporting(false);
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
          {Array.from({ length: Math.ceil(lines.length / BLOCK) }, (_, block) => block * BLOCK).map((first) => (
            <View
              key={first}
              className="-mx-2 px-2 web:[contain-intrinsic-size:auto_600px] web:[content-visibility:auto]"
            >
              <Divided>
                {lines.slice(first, first + BLOCK).map((line, place) => (
                  <LineRow key={place} line={line} currency={currency} index={first + place} onEdit={setEditing} />
                ))}
              </Divided>
            </View>
          ))}
        </RowsCard>
      )}
      <FieldError message={error} />
      {lines.length < MAX_LINES && (
        <View className="-my-2 items-center">
          <LinkButton icon="table-arrow-down" label={t('lineImport.open')} onPress={() => setImporting(true)} />
        </View>
      )}
      {importing && (
        <LineImport existing={lines} currency={currency} onAdd={append} onClose={() => setImporting(false)} />
      )}
      {editing !== undefined && (
        <LineSheet
          line={lines[editing]}
          entered={entered}
          currency={currency}
          onSave={(line, suggestion) => {
            replace(editing, line);
            if (suggestion) onSuggestionUsed(suggestion);
          }}
          onRemove={() => replace(editing)}
          onType={(typed) => onOpenLineChange({ index: editing, typed })}
          onClose={close}
        />
      )}
    </Section>
  );
}
