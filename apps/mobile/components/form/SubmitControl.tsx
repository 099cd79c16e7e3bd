import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/ui/Banner';
import { Button, ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { Note, Text } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { isWorthRetrying, messageOf } from '@/queries/failures';
import type { Submission } from './checked-form';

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
}

/** The button that sends, with its busy, offline, refused and failed states. */
export function SubmitControl({
  submission: { run, busy, failure },
  permit = { enabled: true },
  local,
  beside,
  ...button
}: SubmitControlProps) {
  const { t } = useTranslation();
  const connected = useOnline() || local;
  const { enabled, reason } = connected ? permit : { enabled: false, reason: t('connection.reconnectToSend') };
  const explained = isWorthRetrying(failure) || messageOf(failure) === reason;
  return (
    <>
      <FailureBanner failure={failure} onRetry={run} />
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
