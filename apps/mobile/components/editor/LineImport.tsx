import { estimateFits, MAX_LINES, type LineInput } from '@countersign/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecoverableForm } from '@/components/form/crash-recovery';
import { DiscardSheet, LeaveGuard } from '@/components/form/LeaveGuard';
import { SubmitControl, type Availability } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { useAttempt } from '@/components/form/validated-form';
import { AddTile } from '@/components/ui/AddTile';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { pickSpreadsheet } from '@/device/spreadsheet-picker';
import { useLineReader } from '@/queries/line-import';
import { LinePreview, PreviewTotal } from './LinePreview';

interface LineImportProps {
  /** The lines that the request has already. */
  existing: LineInput[];
  currency: string;
  onAdd: (lines: LineInput[]) => void;
  onClose: () => void;
}

/** Two steps in one sheet: choose a file or paste cells, then check what was read. */
export function LineImport({ existing, currency, onAdd, onClose }: LineImportProps) {
  const { t } = useTranslation();
  const { reading, busy, failure, read, retry, forget } = useLineReader(currency);
  const form = useRecoverableForm({ cells: '' });
  const cells = useWatch({ control: form.control, name: 'cells' });
  const pasted = cells.trim() !== '';
  const [leaving, setLeaving] = useState(false);
  const picking = useAttempt(async () => {
    const source = await pickSpreadsheet();
    if (source) read({ source });
  });

  function availabilityOfAdding(lines: LineInput[]): Availability {
    const room = MAX_LINES - existing.length;
    if (lines.length > room)
      return { enabled: false, reason: t('lineImport.noRoom', { count: room, most: MAX_LINES }) };
    if (!estimateFits([...existing, ...lines], currency)) return { enabled: false, reason: t('request.totalTooLarge') };
    return { enabled: lines.length > 0 };
  }

  const unsaved = pasted || reading !== undefined;
  const dismiss = unsaved ? () => setLeaving(true) : onClose;
  const back = <Button look="quiet" label={t('common.goBack')} onPress={reading ? forget : dismiss} />;
  const origin = typeof reading?.source === 'object' ? reading.source.name : t('lineImport.pasted');

  return (
    <Sheet
      step={reading ? 'check' : 'choose'}
      title={reading ? t('lineImport.check') : t('lineImport.title')}
      text={reading ? origin : t('lineImport.text')}
      onClose={dismiss}
      footer={
        <>
          <FailureBanner failure={failure ?? picking.failure} onRetry={retry} />
          {reading && <PreviewTotal lines={reading.lines} currency={currency} />}
          {reading ? (
            <SubmitControl
              local
              icon="check"
              label={t('lineImport.add', { count: reading.lines.length })}
              availability={availabilityOfAdding(reading.lines)}
              submission={{ run: () => onAdd(reading.lines), busy, failure: null }}
              beside={back}
            />
          ) : (
            <SubmitControl
              label={t('lineImport.read')}
              availability={{ enabled: pasted }}
              submission={{ run: () => read({ source: cells }), busy, failure: null }}
              beside={back}
            />
          )}
        </>
      }
    >
      {reading ? (
        <LinePreview
          reading={reading}
          currency={currency}
          onPick={(picked) => read({ source: reading.source, picked })}
        />
      ) : (
        <>
          <AddTile icon="file-table-outline" label={t('lineImport.pick')} onPress={picking.run} />
          <TextField
            form={form}
            name="cells"
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            label={t('lineImport.paste')}
            hint={t('lineImport.pasteHint')}
          />
        </>
      )}
      {leaving && <DiscardSheet onKeep={() => setLeaving(false)} onDiscard={onClose} />}
      <LeaveGuard unsaved={unsaved} />
    </Sheet>
  );
}
