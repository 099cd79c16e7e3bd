/** @jsxRuntime automatic @jsxImportSource preact */
import {
  advanceLabel,
  ownQuotation,
  priceBreakdown,
  priceTimesQuantity,
  quantityOf,
  sharedFiles,
  supplierOf,
  toOfferLines,
  type Line,
  type Quote,
  type TypedAnswer,
} from '@countersign/core';
import { translatorFor, type Translator } from '../../platform/messages';
import { NotSent, UnsentAnswer } from '../../platform/pages/form';
import { Page } from '../../platform/pages/page';
import { PriceTable } from '../../platform/pages/price-table';
import { SUPPLIER_STYLES } from '../../platform/pages/supplier-styles';
import { DeclineForm, labelledFields, QuoteForm, type QuoteFormState } from './quote-forms';
import { quotePath, type OpenLink } from './quote-links';

const MOST_LINES_SHOWN = 20;

function SavedPrices({ t, quote, requested }: { t: Translator; quote: Quote; requested: readonly Line[] }) {
  const lines = toOfferLines(requested, quote.lines);
  if (!lines) return null;
  const { currency } = quote;
  const rows = requested.map(({ id, description, unit }) => {
    const line = lines.find(({ lineId }) => lineId === id);
    if (!line) return { description, figure: t('quotePage.prices.notOffered') };
    const price = { amount: line.unitPrice, currency };
    const note = t('supplierForm.atPrice', { quantity: quantityOf({ ...line, unit }), price });
    return { description, note, figure: t.money(priceTimesQuantity(line, currency)) };
  });
  const sums = priceBreakdown(quote, quote.recoverableTax, lines).map(({ label, amount }) => ({
    label: t(label),
    amount: t.money(amount),
  }));
  const total = { label: t('supplierForm.total'), amount: t.money(quote) };
  return (
    <>
      {lines.length < requested.length && (
        <p>{t('quotePage.prices.leftOut', { count: requested.length - lines.length })}</p>
      )}
      <details open={requested.length <= MOST_LINES_SHOWN}>
        <summary>{t('quotePage.prices.check')}</summary>
        <PriceTable t={t} rows={rows} figures={t('supplierForm.amount')} sums={[...sums, total]} />
      </details>
    </>
  );
}

/** The supplier's answer as it was understood. */
function SavedAnswer({ link }: { link: OpenLink }) {
  const t = translatorFor(link);
  const { invitation, lastQuote } = link;
  if (invitation.status === 'declined') {
    return (
      <section class="panel" role="status">
        <h2>{t('quotePage.declined.title')}</h2>
        <p>{t('quotePage.declined.text')}</p>
      </section>
    );
  }
  if (!lastQuote) return null;

  const { currency, recoverableTax, leadTimeDays, validUntil } = lastQuote;
  const advance = advanceLabel(lastQuote);
  const terms = [
    recoverableTax && t('quotePage.received.tax', { tax: { amount: recoverableTax, currency } }),
    advance && t('quotePage.received.advance', { advance }),
    t('quotePage.received.leadTime', { count: leadTimeDays }),
    t('quotePage.received.validUntil', { validUntil }),
    ownQuotation(link)?.name,
  ];
  return (
    <section class="panel received" role="status">
      <h2>{t('quotePage.received.title')}</h2>
      <p class="amount">{t.money(lastQuote)}</p>
      <p>{terms.filter(Boolean).join(' · ')}</p>
      <SavedPrices t={t} quote={lastQuote} requested={link.purchase.lines} />
      <p>
        {t.parts('quotePage.received.notMeant', { link: <a href="#quote">{t('quotePage.received.correctIt')}</a> })}
      </p>
    </section>
  );
}

function RequestedItems({ link }: { link: OpenLink }) {
  const t = translatorFor(link);
  const files = sharedFiles(link);
  return (
    <section>
      <h2>{t('quotePage.items.title')}</h2>
      <table>
        <thead>
          <tr>
            <th>{t('supplierForm.item')}</th>
            <th>{t('supplierForm.quantity')}</th>
          </tr>
        </thead>
        <tbody>
          {link.purchase.lines.map((line) => (
            <tr>
              <td>{line.description}</td>
              <td>{t(quantityOf(line))}</td>
            </tr>
          ))}
        </tbody>
      </table>
      {files.length > 0 && (
        <ul aria-label={t('quotePage.items.files')}>
          {files.map(({ id, name }) => (
            <li>
              <a href={`${quotePath(link.token)}/files/${id}`}>{name}</a>
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}

export function quotePage(link: OpenLink, formState: QuoteFormState) {
  const t = translatorFor(link);
  const { purchase, data, invitation } = link;
  const buyer = data.roleHolders.find(({ id }) => id === invitation.invitedBy);
  const refused = formState.problems ?? formState.formProblem;
  return (
    <Page t={t} title={t('quotePage.title')} brand={data.name} styles={SUPPLIER_STYLES}>
      <p>
        {t.parts(
          'supplierForm.numberForSupplier',
          { supplier: <strong>{supplierOf(invitation, data).name}</strong> },
          { number: purchase.number },
        )}
      </p>
      {!refused && <SavedAnswer link={link} />}
      <dl class="panel pair">
        <div>
          <dt>{t('quotePage.replyBy')}</dt>
          <dd>{t.day(invitation.replyBy)}</dd>
        </div>
        <div>
          <dt>{t('quotePage.neededBy')}</dt>
          <dd>{t.day(purchase.neededBy)}</dd>
        </div>
      </dl>
      {invitation.message && (
        <section class="panel">
          <p class="hint">{t('quotePage.buyerWrites', { name: buyer?.name ?? data.name })}</p>
          <p class="message">{invitation.message}</p>
        </section>
      )}
      <RequestedItems link={link} />
      <section id="quote">
        <h2>{invitation.status === 'quoted' ? t('quotePage.correctQuote') : t('quotePage.yourQuote')}</h2>
        {invitation.status === 'invited' && invitation.offerId && <p>{t('quotePage.replacesEarlier')}</p>}
        <NotSent t={t} formState={formState} />
        <QuoteForm link={link} formState={formState} />
      </section>
      {invitation.status !== 'declined' && <DeclineForm t={t} link={link} formState={formState} />}
      <p class="footnote">{t('quotePage.deadline', { replyBy: invitation.replyBy, timeZone: data.timeZone })}</p>
      {buyer && (
        <p class="footnote">
          {t.parts('supplierForm.questions', { buyer: <a href={`mailto:${buyer.email}`}>{buyer.name}</a> })}
        </p>
      )}
    </Page>
  );
}

/** A link that has ended and one that never existed get the same page. */
export function deadLinkPage(t: Translator, unsent?: TypedAnswer) {
  return (
    <Page t={t} title={t('quotePage.deadLink.title')} styles={SUPPLIER_STYLES}>
      <p>{t('quotePage.deadLink.why')}</p>
      <p>{t('quotePage.deadLink.advice')}</p>
      {unsent && <UnsentAnswer t={t} fields={labelledFields(t, unsent)} />}
    </Page>
  );
}
