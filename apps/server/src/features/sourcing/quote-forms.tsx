/** @jsxRuntime automatic @jsxImportSource preact */
import { CURRENCIES, FILE_TYPES, ownQuotation, type TypedAnswer } from '@countersign/core';
import type { ComponentChildren } from 'preact';
import { t } from '../../platform/messages';
import { quotePath, type OpenLink } from './quote-links';

/** What the supplier typed, and what is wrong with it. */
export interface FormState {
  typed: TypedAnswer;
  /** By the name of the field. */
  problems?: Partial<Record<string, string>>;
  /** Why nothing was saved, if no field is to blame. */
  formProblem?: string;
  /** A page cannot put a chosen file back into its field. */
  fileDropped?: boolean;
}

interface FormProps {
  link: OpenLink;
  formState: FormState;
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
] as const;

interface FieldProps {
  name: (typeof FIELDS)[number];
  hint?: string;
  optional?: boolean;
  formState: FormState;
  children: (attributes: ReturnType<typeof attributesOf>) => ComponentChildren;
}

const ACCEPTED_FILES = Object.keys(FILE_TYPES)
  .map((extension) => `.${extension}`)
  .join();

function attributesOf({ name, hint, optional, formState: { typed, problems = {} } }: Omit<FieldProps, 'children'>) {
  return {
    id: name,
    name,
    value: name === 'file' ? undefined : typed[name],
    required: !optional,
    // Without script, focus is the only way to scroll to an invalid field.
    autofocus: name in problems,
    'aria-invalid': name in problems || undefined,
    'aria-describedby': (problems[name] ?? hint) && `${name}-note`,
  };
}

function Field({ children, ...field }: FieldProps) {
  const { name, hint, optional, formState } = field;
  const problem = formState.problems?.[name];
  return (
    <div>
      <label for={name}>
        {t(`quotePage.label.${name}`)}
        {optional && <span> {t('quotePage.optional')}</span>}
      </label>
      {children(attributesOf(field))}
      {(problem ?? hint) && (
        <p id={`${name}-note`} class={problem ? 'problem' : 'hint'}>
          {problem ?? hint}
        </p>
      )}
    </div>
  );
}

export function NotSent({ formState: { problems, formProblem, fileDropped } }: { formState: FormState }) {
  if (!problems && !formProblem) return null;
  return (
    <p class="banner" role="alert" tabindex={-1} autofocus={formProblem !== undefined}>
      {t(fileDropped && !problems?.file ? 'quotePage.notSent.withReasonAndFile' : 'quotePage.notSent.withReason', {
        reason: formProblem ?? t('quotePage.notSent.checkFields'),
      })}
    </p>
  );
}

/** In a field, so that it is easy to copy and cannot pass for our own words. */
export function UnsentAnswer({ typed }: { typed: Partial<Record<string, string>> }) {
  const lines = FIELDS.flatMap((name) => {
    const value = typed[name];
    return value ? t('quotePage.notSent.typedLine', { label: t(`quotePage.label.${name}`), value }) : [];
  });
  return (
    <>
      <p class="banner" role="alert">
        {t('quotePage.notSent.linkEnded')}
      </p>
      {lines.length > 0 && (
        <>
          <label for="unsent">{t('quotePage.notSent.typed')}</label>
          <textarea id="unsent" readonly rows={8} value={lines.join('\n')} />
        </>
      )}
    </>
  );
}

export function QuoteForm({ link, formState }: FormProps) {
  const attached = ownQuotation(link);
  return (
    <form method="post" action={quotePath(link.token)} enctype="multipart/form-data">
      <div class="pair">
        <Field formState={formState} name="amount">
          {(field) => <input {...field} inputmode="decimal" autocomplete="off" />}
        </Field>
        <Field formState={formState} name="currency">
          {(field) => (
            <select {...field}>
              {CURRENCIES.map(({ code, name }) => (
                <option value={code}>{`${code} · ${name}`}</option>
              ))}
            </select>
          )}
        </Field>
      </div>
      <p class="hint">{t('quotePage.hint.amount')}</p>
      <div class="pair">
        <Field formState={formState} name="leadTimeDays">
          {(field) => <input {...field} inputmode="numeric" autocomplete="off" />}
        </Field>
        <Field formState={formState} name="validUntil">
          {(field) => <input {...field} type="date" min={link.data.today} />}
        </Field>
      </div>
      <Field formState={formState} name="recoverableTax" hint={t('quotePage.hint.recoverableTax')} optional>
        {(field) => <input {...field} inputmode="decimal" autocomplete="off" />}
      </Field>
      <Field formState={formState} name="advancePercent" hint={t('quotePage.hint.advancePercent')} optional>
        {(field) => <input {...field} inputmode="decimal" autocomplete="off" />}
      </Field>
      <Field formState={formState} name="reference" optional>
        {(field) => <input {...field} autocomplete="off" />}
      </Field>
      <Field formState={formState} name="notes" optional>
        {(field) => <textarea {...field} rows={3} />}
      </Field>
      <Field
        formState={formState}
        name="file"
        hint={attached ? t('quotePage.hint.replaceFile', { name: attached.name }) : t('quotePage.hint.file')}
        optional
      >
        {(field) => <input {...field} type="file" accept={ACCEPTED_FILES} />}
      </Field>
      <button>{link.invitation.status === 'quoted' ? t('quotePage.sendCorrected') : t('quotePage.send')}</button>
    </form>
  );
}

export function DeclineForm({ link: { token, invitation }, formState }: FormProps) {
  const quoted = invitation.status === 'quoted';
  return (
    <details open={formState.typed.decline !== ''}>
      <summary>{quoted ? t('quotePage.withdraw.open') : t('quotePage.decline.open')}</summary>
      <form method="post" action={quotePath(token)}>
        <Field formState={formState} name="reason" optional>
          {(field) => <textarea {...field} rows={2} />}
        </Field>
        <button name="decline" value="yes">
          {quoted ? t('quotePage.withdraw.submit') : t('quotePage.decline.submit')}
        </button>
      </form>
    </details>
  );
}
