import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { Note, Text } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { isWorthRetrying, messageOf, SavedEarlier } from '@/queries/failures';
import type { Submission } from './checked-form';
import { SubmissionBanner } from './SubmissionBanner';

export interface Permit {
  enabled: boolean;
  reason?: string;
}

export interface SubmitControlProps extends Pick<ButtonProps, 'label' | 'icon' | 'look'> {
  submission: Submission;
  permit?: Permit;
  /** It sends nothing to the server, so it also works offline. */
  local?: boolean;
  /** Stands to the left of the button. */
  beside?: ReactNode;
  /** Leaves the form. It takes the button's place once an earlier try turns out to be saved. */
  onShowSaved?: () => void;
}

/** The button that sends, with its busy, offline, refused and failed states. */
export function SubmitControl({
  submission,
  permit = { enabled: true },
  local,
  beside,
  onShowSaved,
  ...button
}: SubmitControlProps) {
  const { t } = useTranslation();
  const { run, busy, failure } = submission;
  const connected = useOnline() || local;
  const { enabled, reason } = connected ? permit : { enabled: false, reason: t('connection.reconnectToSend') };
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
export function Tally({ label, value }: { label: string; value: string }) {
  return (
    <View className="px-1">
      <Note>{label}</Note>
      <Text variant="title">{value}</Text>
    </View>
  );
}

/** Stands by the button of a long form, whose faulty field may be scrolled out of sight. */
export function FaultNotice<Values extends FieldValues>({ form: { control } }: { form: UseFormReturn<Values> }) {
  const { t } = useTranslation();
  const count = Object.keys(useFormState({ control }).errors).length;
  return (
    count > 0 && (
      <Note colour="red" className="text-center">
        {t('common.faults', { count })}
      </Note>
    )
  );
}
