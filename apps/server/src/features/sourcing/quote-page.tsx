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
import { DeclineForm, NotSent, QuoteForm, UnsentAnswer, type Filling } from './quote-forms';
import { quotePath, type OpenLink } from './quote-links';
import { QUOTE_STYLES } from './quote-page-styles';

/** The supplier's answer as it was understood. */
function Receipt({ link }: { link: OpenLink }) {
  const { invitation, lastQuote } = link;
  if (invitation.status === 'declined') {
    return (
      <section class="panel" role="status">
        <h2>You have declined</h2>
        <p>Thank you for telling us. If you change your mind, send a quote below.</p>
      </section>
    );
  }
  if (!lastQuote) return null;

  const { currency, recoverableTax, leadTimeDays, validUntil } = lastQuote;
  const advanceTerms = advanceLabel(lastQuote);
  const advance = advanceTerms && t(advanceTerms);
  const terms = [
    recoverableTax && `Includes ${formatAmount({ amount: recoverableTax, currency })} VAT`,
    advance && `Advance ${advance}`,
    `Lead time ${leadTimeDays} ${leadTimeDays === 1 ? 'day' : 'days'}`,
    `Valid until ${formatDay(validUntil)}`,
    ownQuotation(link)?.name,
  ];
  return (
    <section class="panel received" role="status">
      <h2>Thank you. We have your quote</h2>
      <p class="amount">{formatAmount(lastQuote)}</p>
      <p>{terms.filter(Boolean).join(' · ')}</p>
      <p>
        Not what you meant? <a href="#quote">Correct it</a>
      </p>
    </section>
  );
}

function Needs({ link }: { link: OpenLink }) {
  const files = sharedFiles(link);
  return (
    <section>
      <h2>What we need</h2>
      <table>
        <thead>
          <tr>
            <th>Item</th>
            <th>Quantity</th>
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
        <ul aria-label="Files to download">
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

export function quotePage(link: OpenLink, filling: Filling) {
  const { purchase, data, invitation } = link;
  const buyer = data.roleHolders.find(({ id }) => id === invitation.invitedBy);
  const refused = filling.problems ?? filling.formProblem;
  return (
    <Page title="Request for quotation" brand={data.name} styles={QUOTE_STYLES}>
      <p>
        {purchase.number} for <strong>{supplierOf(invitation, data).name}</strong>
      </p>
      {!refused && <Receipt link={link} />}
      <dl class="panel pair">
        <div>
          <dt>Reply by</dt>
          <dd>{formatDay(invitation.replyBy)}</dd>
        </div>
        <div>
          <dt>Needed by</dt>
          <dd>{formatDay(purchase.neededBy)}</dd>
        </div>
      </dl>
      {invitation.message && (
        <section class="panel">
          <p class="hint">{buyer?.name ?? data.name} writes</p>
          <p class="message">{invitation.message}</p>
        </section>
      )}
      <Needs link={link} />
      <section id="quote">
        <h2>{invitation.status === 'quoted' ? 'Correct your quote' : 'Your quote'}</h2>
        {invitation.status === 'invited' && invitation.offerId && <p>This answer replaces your earlier one.</p>}
        <NotSent filling={filling} />
        <QuoteForm link={link} filling={filling} />
      </section>
      {invitation.status !== 'declined' && <DeclineForm link={link} filling={filling} />}
      <p class="footnote">
        You can change your answer until the end of {formatDay(invitation.replyBy)} ({data.timeZone}), unless we choose
        an offer sooner. Other suppliers do not see it.
      </p>
      {buyer && (
        <p class="footnote">
          Questions? Write to <a href={`mailto:${buyer.email}`}>{buyer.name}</a>.
        </p>
      )}
    </Page>
  );
}

/** The same for a link that has ended and one that never was. */
export function deadLinkPage(unsent?: TypedAnswer) {
  return (
    <Page title="This link does not work" styles={QUOTE_STYLES}>
      <p>The time to answer may be over, the request may be closed, or the link may be incomplete.</p>
      <p>If you would still like to quote, reply to the mail that brought you here.</p>
      {unsent && <UnsentAnswer typed={unsent} />}
    </Page>
  );
}
