import { CommentInput, type RequestDetail, type CheckResult } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { useCheckedForm, useSubmission } from '@/components/form/checked-form';
import { FormSheet } from '@/components/form/FormSheet';
import type { SubmitControlProps } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { Panel } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { SheetProps } from '@/components/ui/Sheet';
import { Note } from '@/components/ui/Text';
import { useRequestWrite, type RequestWrite } from '@/queries/requests';

interface CommentSheetProps extends Pick<SheetProps, 'title' | 'text' | 'mark' | 'children' | 'onClose'> {
  request: RequestDetail;
  /** What is being decided on. */
  summary: { title: string; note: string; value?: string };
  /** Core's rule, where a comment is required. */
  check?: (input: CommentInput) => CheckResult;
  placeholder?: string;
  write: RequestWrite<CommentInput>;
  submit: Pick<SubmitControlProps, 'label' | 'look' | 'permit'>;
  onSaved?: (request: RequestDetail) => void;
}

/** Confirms an action whose only input is a comment. */
export function CommentSheet({
  request,
  summary,
  check,
  placeholder,
  write,
  submit,
  onSaved,
  children,
  ...sheet
}: CommentSheetProps) {
  const send = useRequestWrite(request, write);
  const form = useCheckedForm({ start: { comment: '' }, schema: CommentInput, check });
  const submission = useSubmission(form, async (input) => {
    const saved = await send(input);
    onSaved?.(saved);
    sheet.onClose();
  });

  const requirement = check?.({});
  return (
    <FormSheet {...sheet} edited={form.formState.isDirty} submit={{ ...submit, submission }}>
      <Panel>
        <Row {...summary} />
      </Panel>
      {children}
      <TextField
        form={form}
        name="comment"
        multiline
        label={requirement ? t('decision.commentRequired') : t('decision.commentOptional')}
        placeholder={placeholder}
      />
      <PermanenceNote />
    </FormSheet>
  );
}

export function PermanenceNote() {
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon name="lock-outline" size={16} colour="muted" />
      <Note className="flex-1">{t('decision.permanent')}</Note>
    </View>
  );
}
