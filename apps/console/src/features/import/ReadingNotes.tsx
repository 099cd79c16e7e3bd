import { withChoice, withRowKept, type ImportNote } from '@countersign/core';
import { Button, Group, NativeSelect, Stack } from '@mantine/core';
import { mdiChevronDown } from '@mdi/js';
import { useState } from 'react';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { t } from '../../ui/messages';
import type { ImportStepProps } from './useImport';

/** A long list with subtotals must not push its rows out of sight. */
const NOTES_SHOWN_AT_FIRST = 5;

/** Notes on how the file was read, and the choices that it needs. Most files have neither. */
export function ReadingNotes({ importState: { picked, pick, saving }, result }: Omit<ImportStepProps, 'kind'>) {
  const { preview } = result;
  // The menu of sheets below already shows which one was read.
  const notes = result.notes.filter(({ code }) => code !== 'sheet');
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? notes : notes.slice(0, NOTES_SHOWN_AT_FIRST);
  if (notes.length + preview.choices.length === 0) return null;

  function actionFor({ code, row }: ImportNote) {
    if (row === null || (code !== 'total_left_out' && code !== 'total_kept')) return undefined;
    const keeps = code === 'total_left_out';
    return (
      <Button
        variant="default"
        size="xs"
        disabled={saving.isPending}
        onClick={() => pick(withRowKept(picked, row, keeps))}
      >
        {keeps ? t('importPage.notes.keepRow') : t('importPage.notes.leaveRowOut')}
      </Button>
    );
  }

  return (
    <Stack gap={8}>
      {shown.map((note) => (
        <Banner key={note.message} tone={note.code === 'encoding' ? 'ink' : 'amber'} action={actionFor(note)}>
          {t('importPage.sentence', { text: note.message })}
        </Banner>
      ))}
      {shown.length < notes.length && (
        <Button variant="subtle" size="xs" mr="auto" onClick={() => setExpanded(true)}>
          {t('importPage.notes.showAll', { count: notes.length })}
        </Button>
      )}
      {preview.choices.length > 0 && (
        <Card>
          <Group>
            {preview.choices.map(({ name, options, value }) => (
              <NativeSelect
                key={name}
                label={t(`sheetChoice.label.${name}`)}
                w={320}
                data={
                  value === null
                    ? [{ value: '', label: t('importPage.notes.choose'), disabled: true }, ...options]
                    : options
                }
                value={picked[name] ?? value ?? ''}
                disabled={saving.isPending}
                rightSection={<Icon path={mdiChevronDown} colour="var(--cs-ink)" />}
                onChange={({ target }) => pick(withChoice(picked, name, target.value))}
              />
            ))}
          </Group>
        </Card>
      )}
    </Stack>
  );
}
