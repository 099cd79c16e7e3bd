/** @jsxRuntime automatic @jsxImportSource preact */
import { Page } from '../platform/pages/page';
import { CODE_DIGITS, CODE_MINUTES } from './codes';

/** What the app asked for, carried from page to page. */
export interface Destination {
  redirectUri: string;
  state: string;
  codeChallenge: string;
}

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

function Problem({ text }: { text?: string }) {
  return text ? (
    <p id="problem" class="problem" role="alert">
      {text}
    </p>
  ) : null;
}

const flagged = (problem?: string) => (problem ? { 'aria-invalid': true, 'aria-describedby': 'problem' } : {});

interface Step {
  destination: Destination;
  email?: string;
  problem?: string;
}

export function emailPage(company: string, { destination, email, problem }: Step) {
  return (
    <Page title={`Sign in to ${company}`}>
      <p>Enter your work e-mail address, and we will send you a code.</p>
      <form method="post" action="/auth/sign-in">
        <Hidden fields={asFields(destination)} />
        <label for="email">E-mail address</label>
        <input
          id="email"
          name="email"
          type="email"
          value={email}
          autocomplete="email"
          required
          autofocus
          {...flagged(problem)}
        />
        <Problem text={problem} />
        <button>Send me a code</button>
      </form>
      <p class="footnote">No account yet? Ask your administrator.</p>
    </Page>
  );
}

function NewCodeForm({ destination, email = '', quiet }: Step & { quiet?: boolean }) {
  return (
    <form method="post" action="/auth/sign-in">
      <Hidden fields={{ ...asFields(destination), email }} />
      <button class={quiet ? 'quiet' : undefined}>Send a new code</button>
    </form>
  );
}

export function codePage(attempt: string, { destination, email, problem }: Step, typed?: string) {
  return (
    <Page title="Check your mail">
      <p>
        If <strong>{email}</strong> has an account, a code of {CODE_DIGITS} digits is on its way. It works for{' '}
        {CODE_MINUTES} minutes.
      </p>
      <form method="post" action="/auth/code">
        <Hidden fields={{ attempt }} />
        <label for="code">Code</label>
        <input
          id="code"
          name="code"
          class="code"
          value={typed}
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          autofocus
          {...flagged(problem)}
        />
        <Problem text={problem} />
        <button>Sign in</button>
      </form>
      <NewCodeForm destination={destination} email={email} quiet />
      <p class="footnote">
        Wrong address?{' '}
        <a href={`/auth/sign-in?${new URLSearchParams(asFields(destination)).toString()}`}>Use another one</a>
      </p>
    </Page>
  );
}

export function spentCodePage(step: Step) {
  return (
    <Page title="That code no longer works">
      <p>It has expired, was already used or was mistyped too often.</p>
      <NewCodeForm {...step} />
    </Page>
  );
}

export function deadEndPage(reason: string) {
  return (
    <Page title="You cannot sign in here">
      <p class="banner" role="alert">
        {reason}
      </p>
    </Page>
  );
}
