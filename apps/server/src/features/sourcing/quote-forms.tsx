/** @jsxRuntime automatic @jsxImportSource preact */
import { CURRENCIES, FILE_TYPES, ownQuotation, type TypedAnswer } from '@countersign/core';
import type { ComponentChildren } from 'preact';
import { quotePath, type OpenLink } from './quote-links';

/** What stands in the forms, and what is wrong with it. */
export interface Filling {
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
  filling: Filling;
}

const LABELS = {
  amount: 'Total amount',
  currency: 'Currency',
  leadTimeDays: 'Lead time in days',
  validUntil: 'Valid until',
  recoverableTax: 'VAT included in the total',
  advancePercent: 'Advance payment in %',
  reference: 'Your quotation number',
  notes: 'Notes',
  file: 'Quotation file',
  reason: 'Reason',
};

interface FieldProps {
  name: keyof typeof LABELS;
  hint?: string;
  optional?: boolean;
  filling: Filling;
  children: (attributes: ReturnType<typeof attributesOf>) => ComponentChildren;
}

const ACCEPTED_FILES = Object.keys(FILE_TYPES)
  .map((extension) => `.${extension}`)
  .join();

function attributesOf({ name, hint, optional, filling: { typed, problems = {} } }: Omit<FieldProps, 'children'>) {
  return {
    id: name,
    name,
    value: name === 'file' ? undefined : typed[name],
    required: !optional,
    // Without script, focus is the only way to bring a fault into sight.
    autofocus: name in problems,
    'aria-invalid': name in problems || undefined,
    'aria-describedby': (problems[name] ?? hint) && `${name}-note`,
  };
}

function Field({ children, ...field }: FieldProps) {
  const { name, hint, optional, filling } = field;
  const problem = filling.problems?.[name];
  return (
    <div>
      <label for={name}>
        {LABELS[name]}
        {optional && <span> (optional)</span>}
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

export function NotSent({ filling: { problems, formProblem, fileDropped } }: { filling: Filling }) {
  if (!problems && !formProblem) return null;
  return (
    <p class="banner" role="alert" tabindex={-1} autofocus={formProblem !== undefined}>
      Your answer was not sent. {formProblem ?? 'Check the marked fields'}.
      {fileDropped && !problems?.file && ' You will have to choose your file again.'}
    </p>
  );
}

/** In a field, so that it is easy to copy and cannot pass for our own words. */
export function UnsentAnswer({ typed }: { typed: Partial<Record<string, string>> }) {
  const lines = Object.entries(LABELS).flatMap(([name, label]) => (typed[name] ? `${label}: ${typed[name]}` : []));
  return (
    <>
      <p class="banner" role="alert">
        Your answer was not sent.
      </p>
      {lines.length > 0 && (
        <>
          <label for="unsent">What you typed, to copy into your mail</label>
          <textarea id="unsent" readonly rows={8} value={lines.join('\n')} />
        </>
      )}
    </>
  );
}

export function QuoteForm({ link, filling }: FormProps) {
  const attached = ownQuotation(link);
  return (
    <form method="post" action={quotePath(link.token)} enctype="multipart/form-data">
      <div class="pair">
        <Field filling={filling} name="amount">
          {(field) => <input {...field} inputmode="decimal" autocomplete="off" />}
        </Field>
        <Field filling={filling} name="currency">
          {(field) => (
            <select {...field}>
              {CURRENCIES.map(({ code, name }) => (
                <option value={code}>{`${code} · ${name}`}</option>
              ))}
            </select>
          )}
        </Field>
      </div>
      <p class="hint">The total payable for all lines, tax and freight included.</p>
      <div class="pair">
        <Field filling={filling} name="leadTimeDays">
          {(field) => <input {...field} inputmode="numeric" autocomplete="off" />}
        </Field>
        <Field filling={filling} name="validUntil">
          {(field) => <input {...field} type="date" min={link.data.today} />}
        </Field>
      </div>
      <Field filling={filling} name="recoverableTax" hint="As an amount, not a percentage." optional>
        {(field) => <input {...field} inputmode="decimal" autocomplete="off" />}
      </Field>
      <Field
        filling={filling}
        name="advancePercent"
        hint="The share of the total that you need before you deliver."
        optional
      >
        {(field) => <input {...field} inputmode="decimal" autocomplete="off" />}
      </Field>
      <Field filling={filling} name="reference" optional>
        {(field) => <input {...field} autocomplete="off" />}
      </Field>
      <Field filling={filling} name="notes" optional>
        {(field) => <textarea {...field} rows={3} />}
      </Field>
      <Field
        filling={filling}
        name="file"
        hint={
          attached
            ? `We have ${attached.name}. A new file replaces it.`
            : 'A PDF, image or office document of up to 25 MB.'
        }
        optional
      >
        {(field) => <input {...field} type="file" accept={ACCEPTED_FILES} />}
      </Field>
      <button>{link.invitation.status === 'quoted' ? 'Send corrected quote' : 'Send quote'}</button>
    </form>
  );
}

export function DeclineForm({ link: { token, invitation }, filling }: FormProps) {
  const quoted = invitation.status === 'quoted';
  return (
    <details open={filling.typed.decline !== ''}>
      <summary>{quoted ? 'Withdraw your quote' : 'Not quoting this time?'}</summary>
      <form method="post" action={quotePath(token)}>
        <Field filling={filling} name="reason" optional>
          {(field) => <textarea {...field} rows={2} />}
        </Field>
        <button name="decline" value="yes">
          {quoted ? 'Withdraw quote' : 'Decline to quote'}
        </button>
      </form>
    </details>
  );
}
