import { NewCommentInput, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { PermanenceNote } from '@/components/actions/PermanenceNote';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { LinkButton } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { useRequestWrite } from '@/queries/requests';

export function AddComment({ request }: { request: RequestDetail }) {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkButton
        icon="comment-plus-outline"
        label={t('comment.add')}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {open && <AddCommentSheet request={request} onClose={() => setOpen(false)} />}
    </>
  );
}

function AddCommentSheet({ request, onClose }: { request: RequestDetail; onClose: () => void }) {
  const toast = useToast();
  const send = useRequestWrite(request, useApi().requests.comment);
  const form = useValidatedForm({ start: { text: '' }, focus: 'text', schema: NewCommentInput });
  const submission = useSubmission(form, async (input) => {
    await send(input);
    toast(t('comment.sent'));
    onClose();
  });
  return (
    <FormSheet
      title={t('comment.title')}
      text={t('comment.text')}
      titleIcon={{ icon: 'comment-text-outline', tone: 'ink' }}
      edited={form.formState.isDirty}
      submit={{ label: t('comment.send'), submission }}
      onClose={onClose}
    >
      <TextField form={form} name="text" multiline label={t('common.comment')} placeholder={t('comment.hint')} />
      <PermanenceNote />
    </FormSheet>
  );
}
