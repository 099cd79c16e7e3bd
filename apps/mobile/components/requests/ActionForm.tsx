import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { Uploads } from '@/components/files/uploads';
import { useLeaveWhen } from '@/components/form/leave-when-done';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { FieldErrorCount, SubmitControl, type SubmitControlProps } from '@/components/form/SubmitControl';
import { useSubmission, type ValidatedForm } from '@/components/form/validated-form';
import { useAppNavigation } from '@/components/routes';
import { ActionBar, FormBody } from '@/components/ui/Screen';
import { isDetail, type ShownRequest } from '@/context/shown-request';
import { useRequestWrite, type RequestWrite } from '@/queries/requests';

interface ActionFormProps<Values extends FieldValues, Input> extends PropsWithChildren {
  request: ShownRequest;
  form: ValidatedForm<Values, Input>;
  /** Sent first, and then named in the input's `fileIds`. */
  uploads?: Uploads;
  write: RequestWrite<Input, ShownRequest>;
  submit: Omit<SubmitControlProps, 'submission' | 'onShowSaved'>;
  /** What is entered is kept as a draft, so leaving does not ask. */
  kept?: boolean;
  /** Takes the place of the button that saves, while the form cannot be saved yet. */
  instead?: ReactNode;
}

/** A full-screen form for one action on a request. */
export function ActionForm<Values extends FieldValues, Input>({
  request,
  form,
  uploads,
  write,
  submit,
  kept,
  instead,
  children,
}: ActionFormProps<Values, Input>) {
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
        <FieldErrorCount form={form} />
        {instead ?? (
          <SubmitControl
            icon="check"
            {...submit}
            submission={{ ...submission, busy: submission.busy || saved }}
            onShowSaved={showSaved}
          />
        )}
      </ActionBar>
      <ReturnToRequest
        id={request.id}
        atGoodsIn={!isDetail(request)}
        saved={saved}
        edited={!kept && (isDirty || Boolean(uploads?.items.length))}
        unanswered={submission.unanswered}
      />
    </>
  );
}

interface ReturnToRequestProps {
  id: string;
  atGoodsIn?: boolean;
  saved: boolean;
  edited: boolean;
  unanswered?: boolean;
}

/** Saving leads back to the request; leaving sooner asks first. */
export function ReturnToRequest({ id, atGoodsIn, saved, edited, unanswered }: ReturnToRequestProps) {
  const navigation = useAppNavigation();
  // This runs in an effect, so that `LeaveGuard` no longer blocks leaving.
  useLeaveWhen(saved, () =>
    atGoodsIn ? navigation.popTo('GoodsInOrder', { orderId: id }) : navigation.popTo('RequestDetail', { id }),
  );
  return <LeaveGuard unsaved={!saved && edited} unanswered={unanswered} />;
}
