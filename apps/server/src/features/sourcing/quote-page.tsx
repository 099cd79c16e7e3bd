/** @jsxRuntime automatic @jsxImportSource preact */
import {
  advanceLabel,
  formatAmount,
  formatDay,
  ownQuotation,
  sharedFiles,
  supplierOf,
  type TypedAnswer,
} from '@countersign/core';
import { t } from '../../platform/messages';
import { Page } from '../../platform/pages/page';
import { quantityOf } from './invitation-mail';
import { DeclineForm, NotSent, QuoteForm, UnsentAnswer, type FormState } from './quote-forms';
import { quotePath, type OpenLink } from './quote-links';
import { QUOTE_STYLES } from './quote-page-styles';

/** The supplier's answer as it was understood. */
function SavedAnswer({ link }: { link: OpenLink }) {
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
      <p class="amount">{formatAmount(lastQuote)}</p>
      <p>{terms.filter(Boolean).join(' · ')}</p>
      <p>
        {t.parts('quotePage.received.notMeant', { link: <a href="#quote">{t('quotePage.received.correctIt')}</a> })}
      </p>
    </section>
  );
}

function RequestedItems({ link }: { link: OpenLink }) {
  const files = sharedFiles(link);
  return (
    <section>
      <h2>{t('quotePage.items.title')}</h2>
      <table>
        <thead>
          <tr>
            <th>{t('quotePage.items.item')}</th>
            <th>{t('quotePage.items.quantity')}</th>
          </tr>
        </thead>
        <tbody>
          {link.purchase.lines.map((line) => (
            <tr>
              <td>{line.description}</td>
              <td>{quantityOf(line)}</td>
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

export function quotePage(link: OpenLink, formState: FormState) {
  const { purchase, data, invitation } = link;
  const buyer = data.roleHolders.find(({ id }) => id === invitation.invitedBy);
  const refused = formState.problems ?? formState.formProblem;
  return (
    <Page title={t('quotePage.title')} brand={data.name} styles={QUOTE_STYLES}>
      <p>
        {t.parts(
          'quotePage.numberForSupplier',
          { supplier: <strong>{supplierOf(invitation, data).name}</strong> },
          { number: purchase.number },
        )}
      </p>
      {!refused && <SavedAnswer link={link} />}
      <dl class="panel pair">
        <div>
          <dt>{t('quotePage.replyBy')}</dt>
          <dd>{formatDay(invitation.replyBy)}</dd>
        </div>
        <div>
          <dt>{t('quotePage.neededBy')}</dt>
          <dd>{formatDay(purchase.neededBy)}</dd>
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
        <NotSent formState={formState} />
        <QuoteForm link={link} formState={formState} />
      </section>
      {invitation.status !== 'declined' && <DeclineForm link={link} formState={formState} />}
      <p class="footnote">{t('quotePage.deadline', { replyBy: invitation.replyBy, timeZone: data.timeZone })}</p>
      {buyer && (
        <p class="footnote">
          {t.parts('quotePage.questions', { buyer: <a href={`mailto:${buyer.email}`}>{buyer.name}</a> })}
        </p>
      )}
    </Page>
  );
}

/** A link that has ended and one that never existed get the same page. */
export function deadLinkPage(unsent?: TypedAnswer) {
  return (
    <Page title={t('quotePage.deadLink.title')} styles={QUOTE_STYLES}>
      <p>{t('quotePage.deadLink.why')}</p>
      <p>{t('quotePage.deadLink.advice')}</p>
      {unsent && <UnsentAnswer typed={unsent} />}
    </Page>
  );
}
