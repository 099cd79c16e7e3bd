export interface ProblemResponse {
  status: number;
  /** Adds a button to try another company account, which the provider would not offer by itself. */
  offersOtherAccount?: boolean;
}

/** Every reason to refuse a sign-in. Each has a title and a text under `signInProblem` in the catalogue. */
export const SIGN_IN_PROBLEMS = {
  bad_link: { status: 400 },
  other_browser: { status: 400 },
  no_way_in: { status: 503 },
  no_company: { status: 503 },
  codes_off: { status: 403 },
  flooded: { status: 429 },
  expired: { status: 422 },
  cancelled: { status: 403 },
  provider_failed: { status: 503 },
  no_email: { status: 403, offersOtherAccount: true },
  cannot_confirm: { status: 503 },
  stranger: { status: 403, offersOtherAccount: true },
  leaver: { status: 403, offersOtherAccount: true },
  other_account: { status: 403, offersOtherAccount: true },
} satisfies Record<string, ProblemResponse>;

export type SignInProblem = keyof typeof SIGN_IN_PROBLEMS;
