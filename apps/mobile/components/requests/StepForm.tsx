import type { RequestDetail } from '@countersign/core';
import { useState, type PropsWithChildren } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useAppNavigation } from '@/app/routes';
import type { Uploads } from '@/components/files/uploads';
import { useSubmission, type CheckedForm } from '@/components/form/checked-form';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { useLeaveWhen } from '@/components/form/leaving';
import { FaultNotice, SubmitControl, type SubmitControlProps } from '@/components/form/SubmitControl';
import { ActionBar, FormBody } from '@/components/ui/Screen';
import { useRequestWrite, type RequestWrite } from '@/queries/requests';

interface StepFormProps<Values extends FieldValues, Input> extends PropsWithChildren {
  request: RequestDetail;
  form: CheckedForm<Values, Input>;
  /** Sent first, and then named in the input's `fileIds`. */
  uploads?: Uploads;
  write: RequestWrite<Input>;
  submit: Omit<SubmitControlProps, 'submission' | 'onShowSaved'>;
}

/** A screen's form for one step of a request. */
export function StepForm<Values extends FieldValues, Input>({
  request,
  form,
  uploads,
  write,
  submit,
  children,
}: StepFormProps<Values, Input>) {
  const send = useRequestWrite(request, write);
  const { isDirty } = useFormState({ control: form.control });
  const [saved, setSaved] = useState(false);

  const submission = useSubmission(form, async (input) => {
    await send(uploads ? { ...input, fileIds: await uploads.sendAll() } : input);
    setSaved(true);
  });

  function showSaved() {
    uploads?.files.forEach(uploads.remove);
    setSaved(true);
  }

  return (
    <>
      <FormBody>{children}</FormBody>
      <ActionBar>
        <FaultNotice form={form} />
        <SubmitControl
          icon="check"
          {...submit}
          submission={{ ...submission, busy: submission.busy || saved }}
          onShowSaved={showSaved}
        />
      </ActionBar>
      <StepExit
        id={request.id}
        saved={saved}
        edited={isDirty || Boolean(uploads?.items.length)}
        unanswered={submission.unanswered}
      />
    </>
  );
}

interface StepExitProps {
  id: string;
  saved: boolean;
  edited: boolean;
  unanswered?: boolean;
}

/** Saving leads back to the request; leaving sooner asks first. */
export function StepExit({ id, saved, edited, unanswered }: StepExitProps) {
  const navigation = useAppNavigation();
  // Only once the guard has stood down.
  useLeaveWhen(saved, () => navigation.popTo('RequestDetail', { id }));
  return <LeaveGuard unsaved={!saved && edited} unanswered={unanswered} />;
}
