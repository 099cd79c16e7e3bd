import {
  checkNotPast,
  estimatedTotal,
  MAX_TITLE_LENGTH,
  RequestInput,
  type Category,
  type LineInput,
  type LineSuggestion,
  type RequestDetail,
} from '@countersign/core';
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
import { FieldErrorCount, SubmitControl } from '@/components/form/SubmitControl';
import { useSuggestedValue } from '@/components/form/suggested-value';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { RenewalDraftBanner } from '@/components/renewals/RenewalDraftBanner';
import { checkRenewalDay, readRenewalTerms, RenewalFields } from '@/components/renewals/RenewalFields';
import { OutcomeBanner } from '@/components/requests/OutcomeBanner';
import { CategoryField } from '@/components/reviews/CategoryField';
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
import { useLayout } from '@/context/layout';
import { showMoney } from '@/i18n/format';
import { useCategories } from '@/queries/company';
import type { Draft, DraftValues } from '@/queries/drafts';
import { BudgetYearHint } from './BudgetYearHint';
import { CostCentreField } from './CostCentreField';
import { useDraftAutosave, type HeaderValues } from './draft-autosave';
import { Lines } from './Lines';
import { checkRepeatedSubmit } from './repeated-submit';
import { nameSupplier, SuggestedSupplierField } from './SuggestedSupplierField';
import { WhoIsAsked } from './WhoIsAsked';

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

const HALF_A_CHARACTER = /[\uD800-\uDBFF]$/;

const titleFrom = ([first]: LineInput[]) =>
  first?.description.slice(0, MAX_TITLE_LENGTH).replace(HALF_A_CHARACTER, '') ?? '';

/** Null where none is needed. One that has been deactivated counts as not chosen, which the schema refuses. */
function readCategory(categoryId: string, listed: Category[] | undefined): string | null {
  if (!listed) return categoryId || null;
  if (listed.length === 0) return null;
  return listed.some(({ id }) => id === categoryId) ? categoryId : '';
}

export function RequestForm({ id, original, draft, returned, send }: RequestFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const today = useToday();
  const { stacked } = useLayout();
  const categories = useCategories().data;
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
    read: (values) => ({
      ...values,
      categoryId: readCategory(values.categoryId, categories),
      suggestedSupplierId: values.suggestedSupplierId || null,
      ...readRenewalTerms(values),
    }),
    schema: RequestInput,
    check: (input) => checkNotPast('neededBy', input.neededBy, today) ?? checkRenewalDay(input, today),
  });
  const autosave = useDraftAutosave({ id, returned, original, draft, form, lines, files: uploads.files });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const { errors } = useFormState({ control: form.control, name: 'lines' });
  useSuggestedValue(form, 'title', titleFrom(lines));
  const total = estimatedTotal(lines, currency);
  const whoIsAsked = lines.length > 0 && <WhoIsAsked form={form} total={total} />;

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

  function fillFrom({ supplier, categoryId }: LineSuggestion) {
    if (supplier && !form.getValues('suggestedSupplierId')) nameSupplier(form, supplier);
    if (categoryId && !form.getValues('categoryId'))
      form.setValue('categoryId', categoryId, { shouldValidate: form.getFieldState('categoryId').invalid });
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
        {draft?.values.renewalOf && (
          <RenewalDraftBanner renewalOf={draft.values.renewalOf} sent={form.sending !== 'unsaved'} />
        )}
        <TextField form={form} name="title" label={t('editor.title')} placeholder={t('editor.titleHint')} />
        <SideBySide shares={[4, 3]}>
          <DateField form={form} name="neededBy" label={t('editor.neededBy')} earliest={today} />
          <CurrencyField form={form} name="currency" />
        </SideBySide>
        <CostCentreField form={form} />
        <BudgetYearHint form={form} />
        {Boolean(categories?.length) && <CategoryField form={form} name="categoryId" />}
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
          onSuggestionUsed={fillFrom}
        />
        <SuggestedSupplierField form={form} />
        <RenewalFields form={form} day="renewsOn" notice="noticeDays" />
        <FileChips uploads={uploads} />
        {stacked && whoIsAsked}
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
          <Text variant="title">{showMoney(total)}</Text>
        </SpaceBetween>
        {!stacked && whoIsAsked}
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
