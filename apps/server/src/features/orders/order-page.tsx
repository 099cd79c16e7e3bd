/** @jsxRuntime automatic @jsxImportSource preact */
import { priceTimesQuantity, quantityOf, type PurchaseOrder, type TypedOrderAnswer } from '@countersign/core';
import { translatorFor, type Translator } from '../../platform/messages';
import { Field, NotSent, UnsentAnswer, type FormState } from '../../platform/pages/form';
import { Page } from '../../platform/pages/page';
import { PriceTable } from '../../platform/pages/price-table';
import { SUPPLIER_STYLES } from '../../platform/pages/supplier-styles';
import { orderPath, type OrderLink } from './order-links';
import { changesOf, numberedLines, paymentTermsOf, sumsOf } from './order-wording';

type OrderFormState = FormState<TypedOrderAnswer>;

const FIELDS = ['deliveryOn', 'comment', 'problem'] as const;

/** The order's record holds the answer to the last sent revision, and a link may be for a later one. */
export function answerTo({ purchase: { order }, stored }: OrderLink) {
  return order?.sentRevision === stored.order.revision ? order : { confirmedDeliveryOn: null, supplierProblem: null };
}

function SavedAnswer({ link }: { link: OrderLink }) {
  const t = translatorFor(link);
  const { confirmedDeliveryOn: deliveryOn, supplierProblem } = answerTo(link);
  if (!deliveryOn && !supplierProblem) return null;
  return (
    <section class={deliveryOn ? 'panel received' : 'panel'} role="status">
      <h2>{deliveryOn ? t('orderPage.confirmed.title') : t('orderPage.reported.title')}</h2>
      {deliveryOn && <p>{t('orderPage.confirmed.text', { deliveryOn })}</p>}
      {link.ownAnswer?.comment && <p class="message">{link.ownAnswer.comment}</p>}
      <p>{t.parts('orderPage.answerAgain', { link: <a href="#answer">{t('orderPage.changeAnswer')}</a> })}</p>
    </section>
  );
}

function Terms({ t, order }: { t: Translator; order: PurchaseOrder }) {
  const terms = [
    { label: t('orderPdf.deliverBy'), value: t.day(order.deliverBy) },
    { label: t('orderPdf.deliverTo'), value: order.deliverTo },
    { label: t('orderPdf.paymentTerms'), value: paymentTermsOf(t, order).join('\n') },
    { label: t('orderPdf.quotation'), value: order.quoteReference },
  ];
  return (
    <dl class="panel pair">
      {terms
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <div>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

function OrderedItems({ t, order }: { t: Translator; order: PurchaseOrder }) {
  const { currency } = order.total;
  const lines = numberedLines(order);
  const hasPrices = lines.some(({ unitPrice }) => unitPrice);
  const rows = lines.map(({ position, unitPrice, ...line }) => {
    const description = t('orderPage.item', { position, description: line.description });
    const quantity = t(quantityOf(line));
    if (!unitPrice) return hasPrices ? { description, note: quantity, figure: '' } : { description, figure: quantity };
    const note = t('supplierForm.atPrice', { quantity, price: { amount: unitPrice, currency } });
    return { description, note, figure: t.money(priceTimesQuantity({ ...line, unitPrice }, currency)) };
  });
  const sums = [...sumsOf(t, order), { label: t('supplierForm.total'), amount: t.money(order.total) }];
  return (
    <PriceTable
      t={t}
      rows={rows}
      figures={t(hasPrices ? 'supplierForm.amount' : 'supplierForm.quantity')}
      sums={sums}
    />
  );
}

function AnswerForms({ link, formState }: { link: OrderLink; formState: OrderFormState }) {
  const t = translatorFor(link);
  const action = orderPath(link.token);
  const { confirmedDeliveryOn } = answerTo(link);
  const about = (name: (typeof FIELDS)[number]) => ({
    name,
    label: t(`orderPage.label.${name}`),
    hint: t(`orderPage.hint.${name}`),
    formState,
  });
  return (
    <section id="answer">
      <h2>{confirmedDeliveryOn ? t('orderPage.changeAnswer') : t('orderPage.confirm.title')}</h2>
      <NotSent t={t} formState={formState} />
      <form method="post" action={action}>
        <Field t={t} {...about('deliveryOn')}>
          {(field) => <input {...field} type="date" min={link.data.today} />}
        </Field>
        <Field t={t} {...about('comment')} optional>
          {(field) => <textarea {...field} rows={2} />}
        </Field>
        <button>{confirmedDeliveryOn ? t('orderPage.confirm.again') : t('orderPage.confirm.submit')}</button>
      </form>
      <details open={formState.typed.report !== ''}>
        <summary>{t('orderPage.report.open')}</summary>
        <form method="post" action={action}>
          <Field t={t} {...about('problem')}>
            {(field) => <textarea {...field} rows={3} />}
          </Field>
          <button name="report" value="yes">
            {t('orderPage.report.submit')}
          </button>
        </form>
      </details>
    </section>
  );
}

export function orderPage(link: OrderLink, formState: OrderFormState) {
  const t = translatorFor(link);
  const { order } = link.stored;
  const { number, revision, contact } = order;
  const changed = changesOf(t, link.stored);
  const refused = formState.problems ?? formState.formProblem;
  return (
    <Page t={t} title={t('orderPdf.name')} brand={order.company.name} styles={SUPPLIER_STYLES}>
      <p>
        {t.parts(
          'supplierForm.numberForSupplier',
          { supplier: <strong>{order.supplier.name}</strong> },
          { number: revision > 1 ? t('orderPdf.revised', { number, revision }) : number },
        )}
      </p>
      {!refused && <SavedAnswer link={link} />}
      {changed && (
        <section class="panel">
          <h2>{changed.heading}</h2>
          {changed.changes.map((change) => (
            <p class="message">{change}</p>
          ))}
        </section>
      )}
      <Terms t={t} order={order} />
      <section>
        <h2>{order.title}</h2>
        <OrderedItems t={t} order={order} />
        <ul>
          <li>
            <a href={`${orderPath(link.token)}/document`}>{t('orderPage.download')}</a>
          </li>
        </ul>
      </section>
      <AnswerForms link={link} formState={formState} />
      {contact && (
        <p class="footnote">
          {t.parts('supplierForm.questions', { buyer: <a href={`mailto:${contact.email}`}>{contact.name}</a> })}
        </p>
      )}
    </Page>
  );
}

/** A link that has ended and one that never existed get the same page. */
export function deadOrderLinkPage(t: Translator, unsent?: TypedOrderAnswer) {
  return (
    <Page t={t} title={t('orderPage.deadLink.title')} styles={SUPPLIER_STYLES}>
      <p>{t('orderPage.deadLink.why')}</p>
      <p>{t('orderPage.deadLink.advice')}</p>
      {unsent && (
        <UnsentAnswer
          t={t}
          fields={FIELDS.map((name) => ({ label: t(`orderPage.label.${name}`), value: unsent[name] }))}
        />
      )}
    </Page>
  );
}
