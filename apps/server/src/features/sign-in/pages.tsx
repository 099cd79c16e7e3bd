/** @jsxRuntime automatic @jsxImportSource preact */
import { Page } from '../../platform/pages/page';
import { CODE_DIGITS, CODE_MINUTES, type Delivery } from './codes';
import type { Destination } from './hand-off';
import type { Explanation } from './problems';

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

interface Mistake {
  typed: string;
  problem: string;
}

function Problem({ mistake }: { mistake?: Mistake }) {
  return mistake ? (
    <p id="problem" class="problem" role="alert">
      {mistake.problem}
    </p>
  ) : null;
}

const flagged = (mistake?: Mistake) =>
  mistake && { value: mistake.typed, 'aria-invalid': true, 'aria-describedby': 'problem' };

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

export function firstPage({ company, destination, byCode, byProvider }: PageContext, mistake?: Mistake) {
  return (
    <Page title={`Sign in to ${company}`} styles={CHOICE_STYLES}>
      <p>
        {byProvider
          ? 'Use the account that you have at work.'
          : 'Enter your work e-mail address, and we will send you a code.'}
      </p>
      {byProvider && (
        <form method="post" action="/auth/company">
          <Hidden fields={asFields(destination)} />
          <button>Continue with company sign-in</button>
        </form>
      )}
      {byProvider && byCode && <p class="or">or get a code</p>}
      {byCode && (
        <form method="post" action="/auth/sign-in">
          <Hidden fields={asFields(destination)} />
          <label for="email">E-mail address</label>
          <input
            id="email"
            name="email"
            type="email"
            autocomplete="email"
            required
            autofocus={!byProvider || mistake !== undefined}
            {...flagged(mistake)}
          />
          <Problem mistake={mistake} />
          <button>Send me a code</button>
        </form>
      )}
      <p class="footnote">No account yet? Ask your administrator.</p>
    </Page>
  );
}

function WayBack({ destination }: { destination: Destination }) {
  return (
    <form method="get" action="/auth/sign-in">
      <Hidden fields={asFields(destination)} />
      <button>Back to sign-in</button>
    </form>
  );
}

interface CodeStep {
  destination: Destination;
  email: string;
  delivery: Delivery;
  /** The code confirms a company account's address. */
  linking: boolean;
  /** An earlier code of this sign-in still works. */
  repeated?: boolean;
}

function NewCodeForm({ destination, email, delivery, quiet }: CodeStep & { quiet?: boolean }) {
  return (
    <form method="post" action="/auth/sign-in">
      <Hidden fields={{ ...asFields(destination), email }} />
      <button name="by" value={delivery} class={quiet ? 'quiet' : undefined}>
        Send a new code
      </button>
      {delivery === 'text_or_mail' && (
        <button name="by" value="mail" class="quiet">
          No text? Get a code by mail
        </button>
      )}
    </form>
  );
}

const PROMISES: Record<Delivery, { title: string; how: string }> = {
  mail: { title: 'Check your mail', how: '' },
  text: { title: 'Check your phone', how: ' by text, provided that the account has a phone number' },
  text_or_mail: {
    title: 'Check your phone or mail',
    how: ': by text if the account has a phone number, or else by mail',
  },
};

function CodeForm({ attempt, mistake }: { attempt: string; mistake?: Mistake }) {
  return (
    <form method="post" action="/auth/code">
      <Hidden fields={{ attempt }} />
      <label for="code">Code</label>
      <input
        id="code"
        name="code"
        class="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        autofocus
        {...flagged(mistake)}
      />
      <Problem mistake={mistake} />
      <button>Sign in</button>
    </form>
  );
}

const firstPageUrl = (destination: Destination) =>
  `/auth/sign-in?${new URLSearchParams(asFields(destination)).toString()}`;

function OtherAddress({ destination }: { destination: Destination }) {
  return (
    <p class="footnote">
      Wrong address? <a href={firstPageUrl(destination)}>Use another one</a>
    </p>
  );
}

export function codePage(attempt: string, step: CodeStep, mistake?: Mistake) {
  const { destination, email, delivery, linking, repeated } = step;
  const { title, how } = PROMISES[delivery];
  return (
    <Page title={linking ? 'Confirm your address, once' : title}>
      <p>
        If <strong>{email}</strong> has an account, a {repeated && 'new '}code of {CODE_DIGITS} digits is on its way
        {linking ? ' by mail' : how}. It works for {CODE_MINUTES} minutes, on this page only.
        {repeated && ' The one before it still works too.'}
      </p>
      <CodeForm attempt={attempt} mistake={mistake} />
      {linking ? (
        <p class="footnote">
          No mail? Ask your administrator whether you have an account, or{' '}
          <a href={firstPageUrl(destination)}>start again</a>.
        </p>
      ) : (
        <>
          <NewCodeForm {...step} quiet />
          <OtherAddress destination={destination} />
        </>
      )}
    </Page>
  );
}

export function noMoreCodesPage(attempt: string, { destination, email }: CodeStep) {
  return (
    <Page title="No new code was sent">
      <p>
        Too many codes were asked for. Type the newest one that you have for <strong>{email}</strong>, or try again in
        an hour.
      </p>
      <CodeForm attempt={attempt} />
      <OtherAddress destination={destination} />
    </Page>
  );
}

export function spentCodePage(step: CodeStep) {
  return (
    <Page title="That code no longer works">
      <p>It has expired, was already used or was mistyped too often.</p>
      {step.linking ? <WayBack {...step} /> : <NewCodeForm {...step} />}
    </Page>
  );
}

export function problemPage({ title, text, ofTheAccount }: Explanation, destination?: Destination) {
  return (
    <Page title={title}>
      <p class="banner" role="alert">
        {text}
      </p>
      {destination && <WayBack destination={destination} />}
      {destination && ofTheAccount && (
        <form method="post" action="/auth/company">
          <Hidden fields={{ ...asFields(destination), account: 'another' }} />
          <button class="quiet">Use another company account</button>
        </form>
      )}
    </Page>
  );
}
