import {
  formatIban,
  invoiceFormValues,
  isStopped,
  ReviewedInvoice,
  type BankAccount,
  type IncomingInvoice,
  type InvoiceFormValues,
  type Named,
} from '@countersign/core';
import { Button } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { useEffect, useRef, useState, type KeyboardEvent, type SubmitEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { FormProblem } from '../../forms/FormProblem';
import { confirmDiscard, useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSavingForm, type FormState } from '../../forms/useSavingForm';
import { api, queryClient, refreshAll } from '../../services/api';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { SmallButton } from '../../ui/SmallButton';
import { t } from '../../ui/messages';
import { useReadOnly } from '../../ui/read-only';
import { toast } from '../../ui/toast';
import { InvoiceAccountDrawer } from '../bank-accounts/InvoiceAccountDrawer';
import { CodingFields } from './CodingFields';
import { DismissDrawer } from './DismissDrawer';
import { InvoiceFields } from './InvoiceFields';
import { MatchedOrder } from './MatchedOrder';
import { OrderPicker } from './OrderPicker';
import classes from './Review.module.css';
import { StartRequestDrawer } from './StartRequestDrawer';
import { FindingList } from './findings';
import { invoiceQuery } from './queries';
import { useShortcut } from './shortcuts';
import { useTaxInProportion } from './useTaxInProportion';

/** Nobody reads an invoice's findings this quickly, so an earlier Enter is the second half of a double press. */
const DOUBLE_PRESS_MS = 400;

/** A page has one guard at a time, and an open drawer brings its own. */
function LeaveGuard({ form }: { form: FormState }) {
  useLeaveGuard(form.dirty, () => confirmDiscard(form));
  return null;
}

function submitLabel({
  credit,
  sharedInvoice,
  alreadyPaid,
  prepaid,
}: Partial<Omit<InvoiceFormValues, 'coding'>>): string {
  if (!credit && (alreadyPaid === true || prepaid)) return t('invoiceReview.form.recordPaid');
  if (sharedInvoice) return t('invoiceReview.form.recordShare');
  return t(credit ? 'invoiceReview.form.recordCredit' : 'invoiceReview.form.record');
}

export function RecordForm({ invoice, onDone }: { invoice: IncomingInvoice; onDone: (message: string) => void }) {
  const { id, order, startedRequest, accountToEnter } = invoice;
  const payee = order?.supplier ?? invoice.supplier;
  const readOnly = useReadOnly();
  const [drawer, setDrawer] = useState<'dismiss' | 'start' | 'account'>();
  // Kept, because the invoice stops offering its account as soon as that is saved.
  const [stated, setStated] = useState<{ supplier: Named; stated: BankAccount }>();
  const [changingOrder, setChangingOrder] = useState(false);
  const [orderMissed, setOrderMissed] = useState(false);
  const element = useRef<HTMLFormElement>(null);
  const shownAt = useRef(0);
  const values = invoiceFormValues(invoice);

  const form = useSavingForm({
    schema: ReviewedInvoice,
    values: { ...values, sharedTotal: values.sharedTotal ?? (values.invoiceAmount || null) },
    async save(input) {
      if (!order) return;
      await api.incomingInvoices.record(id, { ...input, requestId: order.id, version: order.version });
      const hasRest = input.sharedTotal && (await api.incomingInvoices.get(id)).status === 'open';
      if (hasRest) toast(t('invoiceReview.shareRecorded', { request: order.number }));
      else onDone(t('invoiceReview.recordedOn', { number: input.invoiceNumber, request: order.number }));
    },
    reload: () => refreshAll().then(() => []),
  });
  const typed = useWatch({ control: form.control });
  useTaxInProportion(invoice, typed, (tax) => form.setValue('recoverableTax', tax));

  /** The search for an order if that is shown, or else the number. The findings above it stay in view. */
  const focusFirst = () => element.current?.querySelector('input')?.focus({ preventScroll: true });
  useEffect(() => {
    shownAt.current = performance.now();
    focusFirst();
  }, [order?.id, changingOrder]);

  const match = (requestId: string | null) =>
    form.attempt(async () => {
      queryClient.setQueryData(invoiceQuery(id).queryKey, await api.incomingInvoices.match(id, { requestId }));
      setChangingOrder(false);
    });

  function enterAccount(offered: typeof stated) {
    setStated(offered);
    setDrawer('account');
  }

  function submit(event: SubmitEvent) {
    event.preventDefault();
    setOrderMissed(!order);
    if (!order) focusFirst();
    else if (!readOnly) form.submit();
  }

  function ignoreStrayEnter(event: KeyboardEvent) {
    const isTooSoon = order && !form.dirty && event.timeStamp - shownAt.current < DOUBLE_PRESS_MS;
    if (event.key === 'Enter' && (event.repeat || isTooSoon)) event.preventDefault();
  }

  const mayStart = !order && !typed.credit && (!startedRequest || isStopped(startedRequest));
  useShortcut('order', !readOnly && (() => (order && !changingOrder ? setChangingOrder(true) : focusFirst())));
  useShortcut('start', !readOnly && mayStart && (() => setDrawer('start')));
  useShortcut('dismiss', !readOnly && (() => setDrawer('dismiss')));
  const drawerProps = { invoice, onDone, onClose: () => setDrawer(undefined) };

  return (
    <>
      <form ref={element} className={classes.panel} noValidate onSubmit={submit} onKeyDown={ignoreStrayEnter}>
        <div className={classes.fields}>
          <FindingList invoice={invoice} />
          {!readOnly && accountToEnter && payee && (
            <Banner
              action={
                <SmallButton flex="none" onClick={() => enterAccount({ supplier: payee, stated: accountToEnter })}>
                  {t('bankAccounts.enter')}
                </SmallButton>
              }
            >
              {invoice.findings.some(({ code }) => code === 'other_bank_account')
                ? t('bankAccount.checkFirst')
                : t('bankAccounts.onInvoice', { iban: formatIban(accountToEnter.iban), name: payee.name })}
            </Banner>
          )}
          {order && (
            <MatchedOrder order={order}>
              {!readOnly && invoice.matchedByHand && (
                <SmallButton variant="subtle" onClick={() => match(null)}>
                  {t('invoiceReview.order.clear')}
                </SmallButton>
              )}
              {!readOnly && (
                <SmallButton onClick={() => setChangingOrder(!changingOrder)}>
                  {t(changingOrder ? 'invoiceReview.order.keep' : 'invoiceReview.order.change')}
                </SmallButton>
              )}
            </MatchedOrder>
          )}
          {!readOnly && (!order || changingOrder) && (
            <OrderPicker
              invoice={invoice}
              error={orderMissed && !order ? t('invoiceReview.form.chooseOrder') : undefined}
              onChoose={match}
            />
          )}
          <InvoiceFields invoice={invoice} control={form.control} />
          {order && invoice.coding && (
            <CodingFields
              invoice={invoice}
              proposed={invoice.coding}
              currency={order.total.currency}
              control={form.control}
            />
          )}
        </div>
        {!readOnly && (
          <div className={classes.buttons}>
            {form.problem && (
              <div style={{ width: '100%' }}>
                <FormProblem problem={form.problem} />
              </div>
            )}
            <Button variant="default" onClick={() => setDrawer('dismiss')}>
              {t('invoiceReview.dismiss.open')}
            </Button>
            {mayStart && (
              <Button variant="outline" flex={1} onClick={() => setDrawer('start')}>
                {t('invoiceReview.start.open')}
              </Button>
            )}
            <Button
              type="submit"
              flex={1}
              display={mayStart ? 'none' : undefined}
              loading={form.busy}
              leftSection={<Icon path={mdiCheck} />}
            >
              {submitLabel(typed)}
            </Button>
          </div>
        )}
      </form>
      {drawer === 'dismiss' && <DismissDrawer {...drawerProps} />}
      {drawer === 'start' && mayStart && <StartRequestDrawer {...drawerProps} amount={typed.invoiceAmount ?? ''} />}
      {drawer === 'account' && stated && <InvoiceAccountDrawer {...stated} onClose={drawerProps.onClose} />}
      {!drawer && <LeaveGuard form={form} />}
    </>
  );
}
