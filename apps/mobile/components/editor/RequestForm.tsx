import { checkNotPast, estimatedTotal, RequestInput, type LineInput, type RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { FileChips } from '@/components/files/FileChips';
import { useUploads } from '@/components/files/uploads';
import { CurrencyField } from '@/components/form/CurrencyField';
import { DateField } from '@/components/form/DateField';
import { ConfirmSheet } from '@/components/form/FormSheet';
import { useLeaveWhen } from '@/components/form/leave-when-done';
import { OptionList, PickerField } from '@/components/form/PickerField';
import { FieldErrorCount, SubmitControl } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { OutcomeBanner } from '@/components/requests/OutcomeBanner';
import { useAppNavigation } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { Button, LinkButton } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { SpaceBetween } from '@/components/ui/Row';
import { ActionBar, FormBody } from '@/components/ui/Screen';
import { SideBySide } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useToday } from '@/context/account';
import { showMoney } from '@/i18n/format';
import { useCostCentres } from '@/queries/company';
import type { Draft, DraftValues } from '@/queries/drafts';
import { BudgetYearHint } from './BudgetYearHint';
import { useDraftAutosave, type HeaderValues, type RequestFormState } from './draft-autosave';
import { Lines } from './Lines';
import { checkRepeatedSubmit } from './repeated-submit';

interface RequestFormProps {
  /** The draft's id. */
  id: string;
  /** What the form holds before anything is typed. */
  original: DraftValues;
  draft?: Draft | null;
  returned?: RequestDetail;
  send: (input: RequestInput) => Promise<RequestDetail>;
}

const headerOf = ({ lines: _, ...header }: DraftValues) => header;

export function RequestForm({ id, original, draft, returned, send }: RequestFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const today = useToday();
  // Until they are edited, the lines follow the stored request as the fields do.
  const [editedLines, setLines] = useState(draft?.values.lines);
  const lines = editedLines ?? original.lines;
  const [deleting, setDeleting] = useState(false);
  const [requestId, setRequestId] = useState<string>();
  const [done, setDone] = useState(false);
  const [savedAsDraft, setSavedAsDraft] = useState(false);
  const uploads = useUploads({ start: draft?.files, request: returned });

  const form = useValidatedForm<HeaderValues, RequestInput>({
    start: headerOf(original),
    entered: draft ? headerOf(draft.values) : undefined,
    extraValues: { lines },
    schema: RequestInput,
    check: ({ neededBy }) => checkNotPast('neededBy', neededBy, today),
  });
  const autosave = useDraftAutosave({ id, returned, original, draft, form, lines, files: uploads.files });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const { errors } = useFormState({ control: form.control, name: 'lines' });

  const submission = useSubmission(form, async (input) => {
    const request = await send({ ...input, fileIds: await uploads.sendAll() });
    setRequestId(request.id);
    if (!returned) await checkRepeatedSubmit(request, input, uploads);
    autosave.discard();
    if (!navigation.isFocused()) toast(t('editor.submitted', { number: request.number }));
    setDone(true);
  });
  useLeaveWhen(done, () => {
    if (returned) navigation.popTo('RequestDetail', { id: returned.id });
    else if (requestId) navigation.replace('RequestDetail', { id: requestId });
    else navigation.goBack();
  });
  useLeaveWhen(savedAsDraft, () => navigation.goBack());

  async function saveAndLeave() {
    if (!(await autosave.saveNow())) return;
    toast(t('drafts.saved'));
    setSavedAsDraft(true);
  }

  function discardAndLeave() {
    autosave.discard();
    uploads.files.forEach(uploads.remove);
    setDone(true);
  }

  function changeLines(next: LineInput[]) {
    setLines(next);
    form.clearErrors('lines');
  }

  return (
    <>
      {!returned && (
        <Header
          title={t('editor.new')}
          subtitle={t('editor.kept')}
          control={
            autosave.stored && (
              <IconButton
                icon="trash-can-outline"
                look="grey"
                label={t('drafts.delete')}
                onPress={() => setDeleting(true)}
              />
            )
          }
        />
      )}
      <FormBody>
        {returned && <OutcomeBanner request={returned} />}
        <TextField form={form} name="title" label={t('editor.title')} placeholder={t('editor.titleHint')} />
        <SideBySide shares={[4, 3]}>
          <DateField form={form} name="neededBy" label={t('editor.neededBy')} earliest={today} />
          <CurrencyField form={form} name="currency" />
        </SideBySide>
        <CostCentreField form={form} />
        <BudgetYearHint form={form} />
        <TextField
          form={form}
          name="justification"
          multiline
          label={t('editor.justification')}
          placeholder={t('editor.justificationHint')}
        />
        <Lines
          lines={lines}
          currency={currency}
          error={errors.lines?.message}
          openLine={draft?.openLine}
          onChange={changeLines}
          onOpenLineChange={autosave.keepOpenLine}
        />
        <FileChips uploads={uploads} />
        {returned && autosave.stored && (
          <LinkButton
            icon="undo-variant"
            colour="red"
            label={t('editor.discardChanges')}
            onPress={() => setDeleting(true)}
          />
        )}
      </FormBody>
      <ActionBar>
        <SpaceBetween className="px-1">
          <Text colour="muted">{t('editor.total')}</Text>
          <Text variant="title">{showMoney(estimatedTotal(lines, currency))}</Text>
        </SpaceBetween>
        {autosave.failed && (
          <Banner urgent tone="red" icon="alert-circle-outline">
            {t('drafts.notSaved')}
          </Banner>
        )}
        <FieldErrorCount form={form} />
        <SubmitControl
          label={t('editor.submit')}
          icon="send-outline"
          submission={submission}
          onShowSaved={discardAndLeave}
          availability={returned && availabilityOf(returned, 'edit')}
          beside={
            <Button
              look="outline"
              label={t('editor.saveDraft')}
              disabled={autosave.movedOn}
              onPress={() => void saveAndLeave()}
            />
          }
        />
      </ActionBar>
      {deleting && (
        <ConfirmSheet
          local
          icon={returned ? 'undo-variant' : 'trash-can-outline'}
          title={returned ? t('editor.discardTitle') : t('drafts.deleteTitle')}
          text={submission.unanswered ? t('form.maybeSaved') : t(returned ? 'editor.discardText' : 'drafts.deleteText')}
          label={returned ? t('common.discard') : t('common.delete')}
          onClose={() => setDeleting(false)}
          onConfirm={discardAndLeave}
        />
      )}
    </>
  );
}

/** Free text while the company lists no cost centres. */
function CostCentreField({ form }: { form: RequestFormState }) {
  const { t } = useTranslation();
  const { data: centres, isPending } = useCostCentres();
  const label = t('editor.costCentre');
  if (!isPending && !centres?.length) return <TextField form={form} name="costCentre" label={label} />;

  const options = (centres ?? [])
    .filter(({ active }) => active)
    .map(({ code, name, department }) => ({
      id: code,
      title: `${code} ${name}`,
      note: department === name ? '' : (department ?? ''),
    }));
  return (
    <PickerField
      form={form}
      name="costCentre"
      label={label}
      nameOf={(code) => options.find(({ id }) => id === code)?.title ?? code}
    >
      {(picking) => <OptionList {...picking} options={options} searchHint={t('common.codeOrName')} />}
    </PickerField>
  );
}
