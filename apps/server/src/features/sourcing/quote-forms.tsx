/** @jsxRuntime automatic @jsxImportSource preact */
import {
  CURRENCIES,
  FILE_TYPES,
  LINE_FIGURES,
  lineField,
  MAX_LINES,
  ownQuotation,
  quantityOf,
  type Line,
  type TypedAnswer,
} from '@countersign/core';
import { translatorFor, type Translator } from '../../platform/messages';
import { attributesOf, Field, FieldNote, type FieldProps, type FormState } from '../../platform/pages/form';
import { quotePath, type OpenLink } from './quote-links';

export type QuoteFormState = FormState<TypedAnswer>;

interface FormProps {
  link: OpenLink;
  formState: QuoteFormState;
}

const FIELDS = [
  'amount',
  'currency',
  'leadTimeDays',
  'validUntil',
  'recoverableTax',
  'advancePercent',
  'reference',
  'notes',
  'file',
  'reason',
  'pastedPrices',
] as const;

const ACCEPTED_FILES = Object.keys(FILE_TYPES)
  .map((extension) => `.${extension}`)
  .join();

/** Every field with its label. After a link has ended, nothing more of its request may be shown. */
export function labelledFields(t: Translator, typed: FormState['typed']) {
  const ofLines = Array.from({ length: MAX_LINES }, (_, index) =>
    LINE_FIGURES.map((figure) => ({
      label: t(`quotePage.prices.unsent.${figure}`, { position: index + 1 }),
      value: typed[lineField(index, figure)],
    })),
  );
  return [...FIELDS.map((name) => ({ label: t(`quotePage.label.${name}`), value: typed[name] })), ...ofLines.flat()];
}

function QuoteField(field: Omit<FieldProps, 'label'> & { name: (typeof FIELDS)[number] }) {
  return <Field {...field} label={field.t(`quotePage.label.${field.name}`)} />;
}

function LinePrice({
  t,
  line,
  index,
  formState,
}: {
  t: Translator;
  line: Line;
  index: number;
  formState: QuoteFormState;
}) {
  return (
    <fieldset>
      <legend>
        {t('quotePage.prices.item', { position: index + 1, description: line.description })}
        <span>{t(quantityOf(line))}</span>
      </legend>
      <div class="pair">
        {LINE_FIGURES.map((figure) => {
          const field = attributesOf({ name: lineField(index, figure), optional: true, formState });
          return (
            <div>
              <label for={field.id}>{t(`quotePage.prices.${figure}`)}</label>
              <input {...field} inputmode="decimal" autocomplete="off" />
            </div>
          );
        })}
      </div>
      {LINE_FIGURES.map((figure) => (
        <FieldNote name={lineField(index, figure)} formState={formState} />
      ))}
    </fieldset>
  );
}

function LinePrices({ t, link: { purchase }, formState }: FormProps & { t: Translator }) {
  const { typed } = formState;
  const inUse =
    typed.pastedPrices !== '' ||
    purchase.lines.some((_, index) => LINE_FIGURES.some((figure) => typed[lineField(index, figure)]));
  // Browsers drop the first line break in a text area, which would move each price up when the first row is empty.
  const pasted = typed.pastedPrices && `\n${typed.pastedPrices}`;
  return (
    <details open={inUse}>
      <summary>{inUse ? t('quotePage.prices.title') : t('quotePage.prices.open')}</summary>
      <p class="hint">{t('quotePage.prices.hint')}</p>
      {(purchase.lines.length > 1 || pasted) && (
        <QuoteField t={t} formState={formState} name="pastedPrices" hint={t('quotePage.hint.pastedPrices')} optional>
          {(field) => <textarea {...field} value={pasted} rows={3} />}
        </QuoteField>
      )}
      {purchase.lines.map((line, index) => (
        <LinePrice t={t} line={line} index={index} formState={formState} />
      ))}
    </details>
  );
}

export function QuoteForm({ link, formState }: FormProps) {
  const t = translatorFor(link);
  const attached = ownQuotation(link);
  const currencyNames = new Intl.DisplayNames(t.locale, { type: 'currency', fallback: 'none' });
  return (
    <form method="post" action={quotePath(link.token)} enctype="multipart/form-data">
      <div class="pair">
        <QuoteField t={t} formState={formState} name="amount">
          {(field) => <input {...field} inputmode="decimal" autocomplete="off" />}
        </QuoteField>
        <QuoteField t={t} formState={formState} name="currency">
          {(field) => (
            <select {...field}>
              {CURRENCIES.map(({ code, name }) => (
                <option value={code}>{`${code} · ${currencyNames.of(code) ?? name}`}</option>
              ))}
            </select>
          )}
        </QuoteField>
      </div>
      <p class="hint">{t('quotePage.hint.amount')}</p>
      <LinePrices t={t} link={link} formState={formState} />
      <div class="pair">
        <QuoteField t={t} formState={formState} name="leadTimeDays">
          {(field) => <input {...field} inputmode="numeric" autocomplete="off" />}
        </QuoteField>
        <QuoteField t={t} formState={formState} name="validUntil">
          {(field) => <input {...field} type="date" min={link.data.today} />}
        </QuoteField>
      </div>
      <QuoteField t={t} formState={formState} name="recoverableTax" hint={t('quotePage.hint.recoverableTax')} optional>
        {(field) => <input {...field} inputmode="decimal" autocomplete="off" />}
      </QuoteField>
      <QuoteField t={t} formState={formState} name="advancePercent" hint={t('quotePage.hint.advancePercent')} optional>
        {(field) => <input {...field} inputmode="decimal" autocomplete="off" />}
      </QuoteField>
      <QuoteField t={t} formState={formState} name="reference" optional>
        {(field) => <input {...field} autocomplete="off" />}
      </QuoteField>
      <QuoteField t={t} formState={formState} name="notes" optional>
        {(field) => <textarea {...field} rows={3} />}
      </QuoteField>
      <QuoteField
        t={t}
        formState={formState}
        name="file"
        hint={attached ? t('quotePage.hint.replaceFile', { name: attached.name }) : t('quotePage.hint.file')}
        optional
      >
        {(field) => <input {...field} type="file" accept={ACCEPTED_FILES} />}
      </QuoteField>
      <button>{link.invitation.status === 'quoted' ? t('quotePage.sendCorrected') : t('quotePage.send')}</button>
    </form>
  );
}

export function DeclineForm({ t, link: { token, invitation }, formState }: FormProps & { t: Translator }) {
  const quoted = invitation.status === 'quoted';
  return (
    <details open={formState.typed.decline !== ''}>
      <summary>{quoted ? t('quotePage.withdraw.open') : t('quotePage.decline.open')}</summary>
      <form method="post" action={quotePath(token)}>
        <QuoteField t={t} formState={formState} name="reason" optional>
          {(field) => <textarea {...field} rows={2} />}
        </QuoteField>
        <button name="decline" value="yes">
          {quoted ? t('quotePage.withdraw.submit') : t('quotePage.decline.submit')}
        </button>
      </form>
    </details>
  );
}
