import { isWorthRetrying } from '@countersign/client';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { Note, Text } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { messageOf, SavedEarlier } from '@/queries/failures';
import { SubmissionBanner } from './SubmissionBanner';
import type { Submission } from './validated-form';

export interface Availability {
  enabled: boolean;
  reason?: string;
}

export interface SubmitControlProps extends Pick<ButtonProps, 'label' | 'icon' | 'look'> {
  submission: Submission;
  availability?: Availability;
  /** It sends nothing to the server, so it also works offline. */
  local?: boolean;
  /** Drawn to the left of the button. */
  beside?: ReactNode;
  /** Leaves the form. It takes the button's place once an earlier try turns out to be saved. */
  onShowSaved?: () => void;
}

/** The button that sends, with its busy, offline, refused and failed states. */
export function SubmitControl({
  submission,
  availability = { enabled: true },
  local,
  beside,
  onShowSaved,
  ...button
}: SubmitControlProps) {
  const { t } = useTranslation();
  const { run, busy, failure } = submission;
  const connected = useOnline() || local;
  const { enabled, reason } = connected ? availability : { enabled: false, reason: t('connection.reconnectToSend') };
  const explained = isWorthRetrying(failure) || messageOf(failure) === reason;
  if (onShowSaved && failure instanceof SavedEarlier) {
    return (
      <>
        <SubmissionBanner submission={submission} />
        <Button label={t('form.showSaved')} onPress={onShowSaved} />
      </>
    );
  }
  return (
    <>
      <SubmissionBanner submission={submission} />
      {reason && !busy && !explained && <Note className="text-center">{reason}</Note>}
      <ButtonRow>
        {beside}
        <Button {...button} onPress={run} busy={busy} disabled={!enabled && !busy} />
      </ButtonRow>
    </>
  );
}

/** A figure beside the button, such as the chosen offer's amount. */
export function TotalRow({ label, value }: { label: string; value: string }) {
  return (
    <View className="px-1">
      <Note>{label}</Note>
      <Text variant="title">{value}</Text>
    </View>
  );
}

/** Shown by the button of a long form, since the field with the error may be scrolled out of sight. */
export function FieldErrorCount<Values extends FieldValues>({ form: { control } }: { form: UseFormReturn<Values> }) {
  const { t } = useTranslation();
  const count = Object.keys(useFormState({ control }).errors).length;
  return (
    count > 0 && (
      <Note colour="red" className="text-center">
        {t('common.fieldErrors', { count })}
      </Note>
    )
  );
}
