/** @jsxRuntime automatic @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { Translator } from '../messages';

/** What was typed into a page's form, and what is wrong with it. */
export interface FormState<Typed = Partial<Record<string, string>>> {
  typed: Typed;
  /** By the name of the field. */
  problems?: Partial<Record<string, string>>;
  /** Why nothing was saved, if no field is to blame. */
  formProblem?: string;
  /** A page cannot put a chosen file back into its field. */
  fileDropped?: boolean;
}

export interface FieldProps {
  t: Translator;
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
  formState: FormState;
  children: (attributes: ReturnType<typeof attributesOf>) => ComponentChildren;
}

export function attributesOf({ name, hint, optional, formState }: Omit<FieldProps, 't' | 'label' | 'children'>) {
  const { typed, problems = {} } = formState;
  return {
    id: name,
    name,
    value: typed[name],
    required: !optional,
    // Without script, focus is the only way to scroll to an invalid field.
    autofocus: name in problems,
    'aria-invalid': name in problems || undefined,
    'aria-describedby': (problems[name] ?? hint) && `${name}-note`,
  };
}

export function FieldNote({ name, hint, formState }: Pick<FieldProps, 'name' | 'hint' | 'formState'>) {
  const problem = formState.problems?.[name];
  if (!problem && !hint) return null;
  return (
    <p id={`${name}-note`} class={problem ? 'problem' : 'hint'}>
      {problem ?? hint}
    </p>
  );
}

export function Field({ t, label, children, ...field }: FieldProps) {
  return (
    <div>
      <label for={field.name}>
        {label}
        {field.optional && <span> {t('supplierForm.optional')}</span>}
      </label>
      {children(attributesOf(field))}
      <FieldNote {...field} />
    </div>
  );
}

export function NotSent({
  t,
  formState: { problems, formProblem, fileDropped },
}: {
  t: Translator;
  formState: FormState;
}) {
  if (!problems && !formProblem) return null;
  return (
    <p class="banner" role="alert" tabindex={-1} autofocus={formProblem !== undefined}>
      {t(
        fileDropped && !problems?.file ? 'supplierForm.notSent.withReasonAndFile' : 'supplierForm.notSent.withReason',
        {
          reason: formProblem ?? t('supplierForm.notSent.checkFields'),
        },
      )}
    </p>
  );
}

/** What was posted to a link that has ended. It is in a field, so that it is easy to copy and cannot pass for our own words. */
export function UnsentAnswer({ t, fields }: { t: Translator; fields: { label: string; value: string | undefined }[] }) {
  const lines = fields.flatMap(({ label, value }) =>
    value ? t('supplierForm.notSent.typedLine', { label, value }) : [],
  );
  return (
    <>
      <p class="banner" role="alert">
        {t('supplierForm.notSent.linkEnded')}
      </p>
      {lines.length > 0 && (
        <>
          <label for="unsent">{t('supplierForm.notSent.typed')}</label>
          <textarea id="unsent" readonly rows={8} value={lines.join('\n')} />
        </>
      )}
    </>
  );
}
