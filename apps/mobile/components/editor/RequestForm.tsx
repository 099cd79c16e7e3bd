import { caseless, checkNotPast, estimatedTotal, LineInput, RequestInput, type RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/routes';
import { LastWord } from '@/components/detail/LastWord';
import { FileChips } from '@/components/files/FileChips';
import { useUploads } from '@/components/files/uploads';
import { useCheckedForm, useSubmission } from '@/components/form/checked-form';
import { CurrencyField } from '@/components/form/CurrencyField';
import { DateField } from '@/components/form/DateField';
import { ConfirmSheet } from '@/components/form/FormSheet';
import { useLeaveWhen } from '@/components/form/leaving';
import { OptionList, PickerField } from '@/components/form/PickerField';
import { FaultNotice, SubmitControl } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { permitFor } from '@/components/requests/permits';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Spread } from '@/components/ui/Row';
import { ActionBar, FormBody } from '@/components/ui/Screen';
import { SideBySide } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useToday } from '@/context/account';
import { showMoney } from '@/i18n/format';
import { useCostCentres } from '@/queries/company';
import type { Draft, DraftValues } from '@/queries/drafts';
import { useDraftKeeper, type HeaderValues, type RequestFormState } from './draft-keeper';
import { Lines } from './Lines';

interface RequestFormProps {
  /** The draft's. */
  id: string;
  /** What the form holds before anything is typed. */
  original: DraftValues;
  draft?: Draft | null;
  returned?: RequestDetail;
  send: (input: RequestInput) => Promise<RequestDetail>;
}

/** Differs between what was sent and the reply when an earlier try, thought lost, had gone through. */
const contentOf = ({ title, neededBy, costCentre, currency, justification, lines }: DraftValues) =>
  JSON.stringify([
    title,
    neededBy,
    caseless(costCentre),
    currency,
    justification,
    lines.map((line) => LineInput.parse(line)),
  ]);

export function RequestForm({ id, original, draft, returned, send }: RequestFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const today = useToday();
  const { lines: firstLines, ...start } = draft?.values ?? original;
  const [lines, setLines] = useState(firstLines);
  const [deleting, setDeleting] = useState(false);
  const [sentAs, setSentAs] = useState('');
  const [putAside, setPutAside] = useState(false);
  const uploads = useUploads({ start: draft?.files, request: returned });

  const form = useCheckedForm<HeaderValues, RequestInput>({
    start,
    held: { lines },
    schema: RequestInput,
    check: ({ neededBy }) => checkNotPast('neededBy', neededBy, today),
  });
  const keeper = useDraftKeeper({ id, basedOn: returned?.version, original, form, lines, files: uploads.files });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const { errors } = useFormState({ control: form.control, name: 'lines' });

  const submission = useSubmission(form, async (input) => {
    const request = await send({ ...input, fileIds: await uploads.sendAll() });
    keeper.discard();
    if (contentOf(request) !== contentOf(input)) toast(t('editor.sentEarlier'));
    else if (!navigation.isFocused()) toast(t('editor.submitted', { number: request.number }));
    setSentAs(request.id);
  });
  useLeaveWhen(sentAs !== '', () => {
    if (returned) navigation.popTo('RequestDetail', { id: sentAs });
    else navigation.replace('RequestDetail', { id: sentAs });
  });
  useLeaveWhen(putAside, () => navigation.goBack());

  async function saveAndLeave() {
    if (!(await keeper.saveNow())) return;
    toast(t('drafts.saved'));
    setPutAside(true);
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
            (draft ?? keeper.stored) && (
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
        {returned && <LastWord request={returned} />}
        <TextField form={form} name="title" label={t('editor.title')} placeholder={t('editor.titleHint')} />
        <SideBySide shares={[4, 3]}>
          <DateField form={form} name="neededBy" label={t('editor.neededBy')} earliest={today} />
          <CurrencyField form={form} name="currency" />
        </SideBySide>
        <CostCentreField form={form} />
        <TextField
          form={form}
          name="justification"
          multiline
          label={t('editor.justification')}
          placeholder={t('editor.justificationHint')}
        />
        <Lines lines={lines} currency={currency} error={errors.lines?.message} onChange={changeLines} />
        <FileChips uploads={uploads} request={returned} />
      </FormBody>
      <ActionBar>
        <Spread className="px-1">
          <Text colour="muted">{t('editor.total')}</Text>
          <Text variant="title">{showMoney(estimatedTotal(lines, currency))}</Text>
        </Spread>
        {keeper.failed && (
          <Banner urgent tone="red" icon="alert-circle-outline">
            {t('drafts.notSaved')}
          </Banner>
        )}
        <FaultNotice form={form} />
        <SubmitControl
          label={t('editor.submit')}
          icon="send-outline"
          submission={submission}
          permit={returned && permitFor(returned, 'edit')}
          beside={<Button look="outline" label={t('editor.saveDraft')} onPress={() => void saveAndLeave()} />}
        />
      </ActionBar>
      {deleting && (
        <ConfirmSheet
          local
          icon="trash-can-outline"
          title={t('drafts.deleteTitle')}
          text={t('drafts.deleteText')}
          label={t('common.delete')}
          onClose={() => setDeleting(false)}
          onConfirm={() => {
            keeper.discard();
            navigation.goBack();
          }}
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
