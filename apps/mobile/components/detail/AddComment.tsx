import { NewCommentInput, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useCheckedForm, useSubmission } from '@/components/form/checked-form';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { LinkButton } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { useRequestWrite } from '@/queries/requests';
import { PermanenceNote } from './CommentSheet';

export function AddComment({ request }: { request: RequestDetail }) {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkButton
        icon="comment-plus-outline"
        label={t('remark.add')}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {open && <RemarkSheet request={request} onClose={() => setOpen(false)} />}
    </>
  );
}

function RemarkSheet({ request, onClose }: { request: RequestDetail; onClose: () => void }) {
  const toast = useToast();
  const send = useRequestWrite(request, useApi().requests.comment);
  const form = useCheckedForm({ start: { text: '' }, focus: 'text', schema: NewCommentInput });
  const submission = useSubmission(form, async (input) => {
    await send(input);
    toast(t('remark.sent'));
    onClose();
  });
  return (
    <FormSheet
      title={t('remark.title')}
      text={t('remark.text')}
      mark={{ icon: 'comment-text-outline', tone: 'ink' }}
      edited={form.formState.isDirty}
      submit={{ label: t('remark.send'), submission }}
      onClose={onClose}
    >
      <TextField form={form} name="text" multiline label={t('common.comment')} placeholder={t('remark.hint')} />
      <PermanenceNote />
    </FormSheet>
  );
}
