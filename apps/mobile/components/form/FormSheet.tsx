import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/icon-set';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { DiscardSheet, LeaveGuard } from './LeaveGuard';
import { SubmitControl, type SubmitControlProps } from './SubmitControl';
import { useAttempt } from './validated-form';

interface FormSheetProps extends Omit<SheetProps, 'footer' | 'tall'> {
  submit: Omit<SubmitControlProps, 'beside' | 'onShowSaved'>;
  /** Something is typed, so every way out of the sheet asks first. */
  edited?: boolean;
  /** Called when the person discards their input by leaving the screen. */
  onDiscard?: () => void;
}

/** A sheet that ends in "Go back" and one action. */
export function FormSheet({ submit, edited = false, onDiscard, onClose, children, ...sheet }: FormSheetProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { busy, unanswered } = submit.submission;

  function dismiss() {
    if (busy) return;
    if (edited) setAsking(true);
    else onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={dismiss}
      footer={
        <SubmitControl
          {...submit}
          onShowSaved={onClose}
          beside={<Button look="quiet" label={t('common.goBack')} disabled={busy} onPress={dismiss} />}
        />
      }
    >
      {children}
      {asking && <DiscardSheet unanswered={unanswered} onKeep={() => setAsking(false)} onDiscard={onClose} />}
      {/* A confirmation sheet has no fields, but the form behind it may have unsaved input. */}
      <LeaveGuard unsaved={edited || submit.submission.edited === true} unanswered={unanswered} onDiscard={onDiscard} />
    </Sheet>
  );
}

interface ConfirmSheetProps
  extends Pick<SheetProps, 'title' | 'text' | 'onClose'>, Pick<SubmitControlProps, 'label' | 'local'> {
  icon: IconName;
  onConfirm: () => unknown;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ icon, label, local, onConfirm, ...sheet }: ConfirmSheetProps) {
  const submission = useAttempt(async () => {
    await onConfirm();
    sheet.onClose();
  });
  return (
    <FormSheet
      {...sheet}
      titleIcon={{ icon, tone: 'red' }}
      submit={{ label, local, submission, look: 'destructive' }}
    />
  );
}
