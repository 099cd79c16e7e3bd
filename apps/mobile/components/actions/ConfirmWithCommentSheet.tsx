import { CommentInput, type CheckResult } from '@countersign/core';
import { t } from 'i18next';
import { FormSheet } from '@/components/form/FormSheet';
import type { SubmitControlProps } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { Panel } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { SheetProps } from '@/components/ui/Sheet';
import type { ShownRequest } from '@/context/shown-request';
import { useRequestWrite, type RequestWrite } from '@/queries/requests';
import { PermanenceNote } from './PermanenceNote';

interface ConfirmWithCommentSheetProps<Answer> extends Pick<
  SheetProps,
  'title' | 'text' | 'titleIcon' | 'children' | 'onClose'
> {
  request: ShownRequest;
  /** What is being decided on. */
  summary: { title: string; note: string; value?: string };
  /** Core's rule, where a comment is required. */
  check?: (input: CommentInput) => CheckResult;
  placeholder?: string;
  /** Says where the comment is kept, if that is not the timeline. */
  footnote?: string;
  write: RequestWrite<CommentInput, Answer>;
  submit: Pick<SubmitControlProps, 'label' | 'look' | 'availability'>;
  onSaved?: (request: Answer) => void;
}

/** Confirms an action whose only input is a comment. */
export function ConfirmWithCommentSheet<Answer extends ShownRequest>({
  request,
  summary,
  check,
  placeholder,
  footnote,
  write,
  submit,
  onSaved,
  children,
  ...sheet
}: ConfirmWithCommentSheetProps<Answer>) {
  const send = useRequestWrite(request, write);
  const form = useValidatedForm({ start: { comment: '' }, schema: CommentInput, check });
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
        label={requirement ? t('comment.required') : t('comment.optional')}
        placeholder={placeholder}
      />
      <PermanenceNote text={footnote} />
    </FormSheet>
  );
}
