/** @jsxRuntime automatic @jsxImportSource preact */
import type { Translator } from '../../platform/messages';
import { Page } from '../../platform/pages/page';
import { CODE_DIGITS, CODE_MINUTES, type CodeChannel } from './codes';
import type { Destination } from './hand-off';
import { SIGN_IN_PROBLEMS, type ProblemResponse, type SignInProblem } from './problems';

const asFields = ({ redirectUri, state, codeChallenge }: Destination) => ({
  redirect_uri: redirectUri,
  state,
  code_challenge: codeChallenge,
});

function Hidden({ fields }: { fields: Record<string, string> }) {
  return (
    <>
      {Object.entries(fields).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
    </>
  );
}

interface InvalidInput {
  typed: string;
  problem: string;
}

function FieldError({ invalidInput }: { invalidInput?: InvalidInput }) {
  return invalidInput ? (
    <p id="problem" class="problem" role="alert">
      {invalidInput.problem}
    </p>
  ) : null;
}

const invalidAttributes = (invalidInput?: InvalidInput) =>
  invalidInput && { value: invalidInput.typed, 'aria-invalid': true, 'aria-describedby': 'problem' };

const CHOICE_STYLES = `
.or { display: flex; align-items: center; gap: 12px; margin: 24px 0 -8px; font-size: 13px; }
.or::before, .or::after { content: ''; flex: 1; border-top: 1px solid var(--line); }
.or + form button { color: var(--ink); background: none; border: 1px solid var(--ink); }
`;

export interface PageContext {
  company: string;
  destination: Destination;
  byCode: boolean;
  byProvider: boolean;
}

export function signInPage(
  t: Translator,
  { company, destination, byCode, byProvider }: PageContext,
  invalidInput?: InvalidInput,
) {
  return (
    <Page t={t} title={t('signInPage.title', { company })} styles={CHOICE_STYLES}>
      <p>{byProvider ? t('signInPage.introWithProvider') : t('signInPage.introWithCode')}</p>
      {byProvider && (
        <form method="post" action="/auth/company">
          <Hidden fields={asFields(destination)} />
          <button>{t('signInPage.useProvider')}</button>
        </form>
      )}
      {byProvider && byCode && <p class="or">{t('signInPage.orCode')}</p>}
      {byCode && (
        <form method="post" action="/auth/sign-in">
          <Hidden fields={asFields(destination)} />
          <label for="email">{t('signInPage.email')}</label>
          <input
            id="email"
            name="email"
            type="email"
            autocomplete="email"
            required
            autofocus={!byProvider || invalidInput !== undefined}
            {...invalidAttributes(invalidInput)}
          />
          <FieldError invalidInput={invalidInput} />
          <button>{t('signInPage.sendCode')}</button>
        </form>
      )}
      <p class="footnote">{t('signInPage.noAccount')}</p>
    </Page>
  );
}

function BackToSignIn({ t, destination }: { t: Translator; destination: Destination }) {
  return (
    <form method="get" action="/auth/sign-in">
      <Hidden fields={asFields(destination)} />
      <button>{t('signInPage.back')}</button>
    </form>
  );
}

interface CodePrompt {
  destination: Destination;
  email: string;
  delivery: CodeChannel;
  /** The code confirms a company account's address. */
  linking: boolean;
  /** An earlier code of this sign-in still works. */
  repeated?: boolean;
}

function NewCodeForm({ t, destination, email, delivery, quiet }: CodePrompt & { quiet?: boolean } & { t: Translator }) {
  return (
    <form method="post" action="/auth/sign-in">
      <Hidden fields={{ ...asFields(destination), email }} />
      <button name="by" value={delivery} class={quiet ? 'quiet' : undefined}>
        {t('signInPage.sendNewCode')}
      </button>
      {delivery === 'text_or_mail' && (
        <button name="by" value="mail" class="quiet">
          {t('signInPage.mailInstead')}
        </button>
      )}
    </form>
  );
}

function CodeForm({ t, attempt, invalidInput }: { t: Translator; attempt: string; invalidInput?: InvalidInput }) {
  return (
    <form method="post" action="/auth/code">
      <Hidden fields={{ attempt }} />
      <label for="code">{t('signInPage.code')}</label>
      <input
        id="code"
        name="code"
        class="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        autofocus
        {...invalidAttributes(invalidInput)}
      />
      <FieldError invalidInput={invalidInput} />
      <button>{t('signInPage.submit')}</button>
    </form>
  );
}

const signInPageUrl = (destination: Destination) =>
  `/auth/sign-in?${new URLSearchParams(asFields(destination)).toString()}`;

function OtherAddress({ t, destination }: { t: Translator; destination: Destination }) {
  return (
    <p class="footnote">
      {t.parts('signInPage.wrongAddress', {
        link: <a href={signInPageUrl(destination)}>{t('signInPage.useAnotherAddress')}</a>,
      })}
    </p>
  );
}

export function codePage(t: Translator, attempt: string, prompt: CodePrompt, invalidInput?: InvalidInput) {
  const { destination, email, delivery, linking, repeated } = prompt;
  const intro = linking
    ? 'signInPage.linking.sent'
    : (`signInPage.sent.${delivery}.${repeated ? 'again' : 'first'}` as const);
  return (
    <Page t={t} title={t(linking ? 'signInPage.linking.title' : `signInPage.sent.${delivery}.title`)}>
      <p>{t.parts(intro, { email: <strong>{email}</strong> }, { digits: CODE_DIGITS, minutes: CODE_MINUTES })}</p>
      <CodeForm t={t} attempt={attempt} invalidInput={invalidInput} />
      {linking ? (
        <p class="footnote">
          {t.parts('signInPage.linking.noMail', {
            link: <a href={signInPageUrl(destination)}>{t('signInPage.linking.startAgain')}</a>,
          })}
        </p>
      ) : (
        <>
          <NewCodeForm t={t} {...prompt} quiet />
          <OtherAddress t={t} destination={destination} />
        </>
      )}
    </Page>
  );
}

export function noMoreCodesPage(t: Translator, attempt: string, { destination, email }: CodePrompt) {
  return (
    <Page t={t} title={t('signInPage.noMoreCodes.title')}>
      <p>{t.parts('signInPage.noMoreCodes.text', { email: <strong>{email}</strong> })}</p>
      <CodeForm t={t} attempt={attempt} />
      <OtherAddress t={t} destination={destination} />
    </Page>
  );
}

export function spentCodePage(t: Translator, prompt: CodePrompt) {
  return (
    <Page t={t} title={t('signInPage.spentCode.title')}>
      <p>{t('signInPage.spentCode.text')}</p>
      {prompt.linking ? <BackToSignIn t={t} {...prompt} /> : <NewCodeForm t={t} {...prompt} />}
    </Page>
  );
}

export function problemPage(t: Translator, problem: SignInProblem, destination?: Destination) {
  const { offersOtherAccount }: ProblemResponse = SIGN_IN_PROBLEMS[problem];
  return (
    <Page t={t} title={t(`signInProblem.${problem}.title`)}>
      <p class="banner" role="alert">
        {t(`signInProblem.${problem}.text`)}
      </p>
      {destination && <BackToSignIn t={t} destination={destination} />}
      {destination && offersOtherAccount && (
        <form method="post" action="/auth/company">
          <Hidden fields={{ ...asFields(destination), account: 'another' }} />
          <button class="quiet">{t('signInPage.useAnotherAccount')}</button>
        </form>
      )}
    </Page>
  );
}
